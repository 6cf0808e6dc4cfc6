import { StyleSheet, View } from 'react-native';

import { textLimits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { space } from '@util/theme';

import LimitedText from './LimitedText';

import type { ReactElement, ReactNode } from 'react';

interface WordsFieldProps {
    text: string;
    onChange: (text: string) => void;
    /** The photo. */
    children: ReactNode;
}

export default function WordsField({ text, onChange, children }: WordsFieldProps): ReactElement {
    const { t } = useTranslation();

    return (
        <View style={styles.field}>
            <LimitedText
                label={t('rate.text')}
                placeholder={t('rate.textHint')}
                value={text}
                onChangeText={onChange}
                limit={textLimits.feedback}
                multiline
                style={styles.words}
            />
            {children}
        </View>
    );
}

/** A phone's field grows with its text by itself, and a browser's when told to. */
const growing = { fieldSizing: 'content' };

const styles = StyleSheet.create({
    field: { gap: space.xs },
    words: { ...growing, maxHeight: 240 }
});
