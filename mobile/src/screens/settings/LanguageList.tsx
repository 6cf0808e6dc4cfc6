import { memo, type ReactElement, useDeferredValue } from 'react';

import { StyleSheet, View } from 'react-native';

import { ApiError } from '@quietword/client/api/ApiError';
import { phrasebookLanguages, searchForm } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useAction } from '@hooks/useAction';
import { useFormats } from '@hooks/useFormats';

import Touchable from '@components/controls/Touchable';
import Icon from '@components/images/Icon';
import Text from '@components/text/Text';
import UserText from '@components/text/UserText';

import { applyLanguage } from '@util/language/readerLanguage';
import { usePreferences } from '@util/storage/preferences';
import { space } from '@util/theme';
import { isScreenLanguage } from '@locales/index';

interface LanguageListProps {
    search: string;
}

// The fully translated ones come first.
const LANGUAGES = Object.entries(phrasebookLanguages).sort(
    ([a], [b]) => Number(isScreenLanguage(b)) - Number(isScreenLanguage(a))
);
/** The rest follow the first frame, which would otherwise wait for a font for every script. */
const DRAWN_FIRST = 5;

function LanguageList({ search }: LanguageListProps): ReactElement {
    const { t } = useTranslation();
    const formats = useFormats();
    const chosen = usePreferences(({ language }) => language);
    const drawn = useDeferredValue(LANGUAGES.length, DRAWN_FIRST);
    const choose = useAction(
        async (language: string | null) => {
            // The web app has to fetch a language.
            await applyLanguage(language).catch(() => Promise.reject(new ApiError('offline')));
            usePreferences.setState({ language });
        },
        { toastsErrors: true }
    );
    const matches = LANGUAGES.slice(0, drawn).filter(
        ([tag, name]) =>
            search === '' || searchForm(`${name} ${formats.languageName(tag)}`).includes(searchForm(search))
    );

    return (
        <View role='radiogroup' aria-label={t('settings.language')}>
            <Option name={t('language.followDevice')} isChosen={chosen === null} onPress={() => choose.run(null)} />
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
    );
}

export default memo(LanguageList);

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
