import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { phrasebookLanguages, searchForm } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useFormats } from '@hooks/useFormats';

import Icon from '@components/Icon';
import Screen from '@components/Screen';
import ScrollBody from '@components/ScrollBody';
import SearchPill from '@components/SearchPill';
import SwitchRow from '@components/SwitchRow';
import Text from '@components/Text';
import Touchable from '@components/Touchable';
import UserText from '@components/UserText';

import { ApiError } from '@util/api/ApiError';
import { applyLanguage } from '@util/language/readerLanguage';
import { usePreferences } from '@util/storage/preferences';
import { space } from '@util/theme';
import { isScreenLanguage } from '@locales/index';

// The fully translated ones come first.
const LANGUAGES = Object.entries(phrasebookLanguages).sort(
    ([a], [b]) => Number(isScreenLanguage(b)) - Number(isScreenLanguage(a))
);

export default function Language(): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const { language: chosen, alwaysTranslate } = usePreferences();
    const [search, setSearch] = useState('');
    const choose = useAction(
        async (language: string | null) => {
            // The web app has to fetch a language.
            await applyLanguage(language).catch(() => Promise.reject(new ApiError('offline')));
            usePreferences.setState({ language });
        },
        { toastsErrors: true }
    );
    const matches = LANGUAGES.filter(([tag, name]) =>
        searchForm(`${name} ${formats.languageName(tag)}`).includes(searchForm(search))
    );

    return (
        <Screen title={t('settings.language')}>
            <ScrollBody>
                <SwitchRow
                    label={t('language.always')}
                    hint={t('language.alwaysHint')}
                    value={alwaysTranslate}
                    onChange={(value) => usePreferences.setState({ alwaysTranslate: value })}
                />
                <View>
                    <SearchPill label={t('language.search')} onSearch={setSearch} />
                </View>
                <Text variant='caption' tone='muted'>
                    {t('language.note')}
                </Text>
                <View role='radiogroup' aria-label={t('settings.language')}>
                    <Option
                        name={t('language.followDevice')}
                        isChosen={chosen === null}
                        onPress={() => choose.run(null)}
                    />
                    {matches.map(([tag, name]) => (
                        <Option
                            key={tag}
                            tag={tag}
                            name={name}
                            note={isScreenLanguage(tag) ? undefined : t('language.englishScreens')}
                            isChosen={chosen === tag}
                            onPress={() => choose.run(tag)}
                        />
                    ))}
                </View>
            </ScrollBody>
        </Screen>
    );
}

interface OptionProps {
    name: string;
    tag?: string;
    note?: string;
    isChosen: boolean;
    onPress: () => void;
}

function Option({ name, tag, note, isChosen, onPress }: OptionProps): ReactElement {
    return (
        <Touchable role='radio' aria-checked={isChosen} onPress={onPress} style={styles.option}>
            <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} tone={isChosen ? 'accent' : 'muted'} />
            <View style={styles.words}>
                <UserText variant='name' language={tag} inRow>
                    {name}
                </UserText>
                {note !== undefined && (
                    <Text variant='caption' tone='muted'>
                        {note}
                    </Text>
                )}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    option: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.xs },
    words: { flex: 1 }
});
