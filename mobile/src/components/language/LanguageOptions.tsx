import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { phrasebookLanguages } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import Touchable from '@components/controls/Touchable';
import Icon from '@components/images/Icon';
import UserText from '@components/text/UserText';

import { space } from '@util/theme';

interface LanguageOptionsProps {
    chosen: string | null;
    onChoose: (language: string) => void;
    isShown?: (language: string, name: string) => boolean;
    /** Options that come before the languages. */
    children?: ReactNode;
}

// By their own names, which keeps each script together.
const LANGUAGES = Object.entries(phrasebookLanguages).sort(([, a], [, b]) => a.localeCompare(b, 'en'));
/** The rest follow the first frame, which would otherwise wait for a font for every script. */
const DRAWN_FIRST = 15;

/** Every language, under its own name. */
export default function LanguageOptions({ chosen, onChoose, isShown, children }: LanguageOptionsProps): ReactElement {
    const { t } = useTranslation();
    const [drawn, setDrawn] = useState(DRAWN_FIRST);
    useEffect(() => {
        const timer = setTimeout(() => setDrawn(LANGUAGES.length), 50);
        return () => clearTimeout(timer);
    }, []);

    return (
        <View role='radiogroup' aria-label={t('language.title')}>
            {children}
            {LANGUAGES.slice(0, drawn)
                .filter(([tag, name]) => isShown?.(tag, name) ?? true)
                .map(([tag, name]) => (
                    <LanguageOption
                        key={tag}
                        tag={tag}
                        name={name}
                        isChosen={chosen === tag}
                        onPress={() => onChoose(tag)}
                    />
                ))}
        </View>
    );
}

interface LanguageOptionProps {
    name: string;
    tag?: string;
    isChosen: boolean;
    onPress: () => void;
}

export function LanguageOption({ name, tag, isChosen, onPress }: LanguageOptionProps): ReactElement {
    return (
        <Touchable role='radio' aria-checked={isChosen} onPress={onPress} style={styles.option}>
            <Icon name={isChosen ? 'radio-button-on' : 'radio-button-off'} tone={isChosen ? 'text' : 'muted'} />
            <UserText variant='name' language={tag} inRow>
                {name}
            </UserText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    option: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingVertical: space.xs }
});
