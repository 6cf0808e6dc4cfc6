import { type ReactElement, useState } from 'react';

import { useTranslation } from 'react-i18next';

import SwitchRow from '@components/controls/SwitchRow';
import SearchPill from '@components/forms/SearchPill';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Text from '@components/text/Text';

import { usePreferences } from '@util/storage/preferences';

import LanguageList from './LanguageList';

export default function Language(): ReactElement {
    const { t } = useTranslation();
    const alwaysTranslate = usePreferences((preferences) => preferences.alwaysTranslate);
    const [search, setSearch] = useState('');

    return (
        <Screen title={t('settings.language')}>
            <ScrollBody>
                <SwitchRow
                    label={t('language.always')}
                    hint={t('language.alwaysHint')}
                    value={alwaysTranslate}
                    onChange={(value) => usePreferences.setState({ alwaysTranslate: value })}
                />

                <SearchPill label={t('language.search')} onSearch={setSearch} />

                <Text variant='caption' tone='muted'>
                    {t('language.note')}
                </Text>
                <LanguageList search={search} />
            </ScrollBody>
        </Screen>
    );
}
