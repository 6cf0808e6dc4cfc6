import { type ReactElement, useState } from 'react';

import { searchForm } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useChooseLanguage } from '@hooks/useChooseLanguage';
import { useFormats } from '@hooks/useFormats';

import SwitchRow from '@components/controls/SwitchRow';
import SearchPill from '@components/forms/SearchPill';
import LanguageOptions, { LanguageOption } from '@components/language/LanguageOptions';
import Screen from '@components/layout/Screen';
import ScrollBody from '@components/layout/ScrollBody';
import Text from '@components/text/Text';

import { usePreferences } from '@util/storage/preferences';

export default function Language(): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { alwaysTranslate, language } = usePreferences();
    const choose = useChooseLanguage();
    const [search, setSearch] = useState('');
    const matches = (tag: string, name: string): boolean =>
        search === '' || searchForm(`${name} ${formats.languageName(tag) ?? ''}`).includes(searchForm(search));

    return (
        <Screen title={t('language.title')}>
            <ScrollBody>
                <SwitchRow
                    label={t('language.always')}
                    value={alwaysTranslate}
                    onChange={(value) => usePreferences.setState({ alwaysTranslate: value })}
                />

                <SearchPill label={t('language.search')} onSearch={setSearch} />

                <Text variant='caption' tone='muted'>
                    {t('language.note')}
                </Text>
                <LanguageOptions chosen={language} onChoose={choose} isShown={matches}>
                    <LanguageOption
                        name={t('language.followDevice')}
                        isChosen={language === null}
                        onPress={() => choose(null)}
                    />
                </LanguageOptions>
            </ScrollBody>
        </Screen>
    );
}
