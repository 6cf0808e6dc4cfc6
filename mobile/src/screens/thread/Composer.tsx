import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';

import { StyleSheet, type TextInput, View } from 'react-native';

import { messageDraftKey } from '@quietword/client/thread/drafts';
import { fitsCharacters, splitText, textLimits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useDraft } from '@hooks/useDraft';

import Button from '@components/controls/Button';
import IconButton from '@components/controls/IconButton';
import ErrorText from '@components/forms/ErrorText';
import Input from '@components/forms/Input';

import { composerProps, fitToText } from '@util/input/composing';
import { palette, radii, space } from '@util/theme';

import type { Send } from './useSend';

interface ComposerProps {
    feedbackId: string;
    onSend: Send;
}

const TALLEST = 130;
/** Room for the words of a whole rating, which land here when it can't be sent or changed. */
const LONGEST_IN_PARTS = 8 * textLimits.message;

export default function Composer({ feedbackId, onSend }: ComposerProps): ReactElement {
    const { t } = useTranslation();
    const [text = '', setText] = useDraft<string>(messageDraftKey(feedbackId));
    const input = useRef<TextInput>(null);
    const [isFocused, setFocused] = useState(false);
    const fits = fitsCharacters(text, textLimits.message);
    const canSend = fits && text.trim() !== '';

    useLayoutEffect(() => void (input.current && fitToText(input.current)), [text]);

    function send(parts: string[]): void {
        void Promise.all(parts.map((part) => onSend({ text: part }))).then((areStored) => {
            const unstored = parts.filter((_, at) => !areStored[at]);
            if (unstored.length > 0) setText(unstored.join(''));
        });
        setText(undefined);
    }

    // The button is about to be disabled or gone, and would drop the focus.
    function sendByButton(): void {
        send(splitText(text, textLimits.message).filter((part) => part.trim() !== ''));
        input.current?.focus();
    }

    return (
        <View style={styles.composer}>
            <ErrorText>{fits ? null : t('common.problems.too_long', { limit: textLimits.message })}</ErrorText>
            {!fits && fitsCharacters(text, LONGEST_IN_PARTS) && (
                <Button kind='outlined' label={t('thread.sendInParts')} onPress={sendByButton} />
            )}
            <View style={styles.line}>
                <Input
                    {...composerProps(() => canSend && send([text]))}
                    ref={input}
                    multiline
                    value={text}
                    onChangeText={(typed) => setText(typed || undefined)}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    placeholder={t('thread.message')}
                    aria-label={t('thread.message')}
                    style={[styles.input, isFocused && styles.focused]}
                />
                <IconButton filled icon='send' label={t('common.send')} disabled={!canSend} onPress={sendByButton} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    composer: { gap: space.xs, paddingHorizontal: space.m, paddingTop: space.xs },
    line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.s },
    input: {
        flex: 1,
        maxHeight: TALLEST,
        paddingHorizontal: space.m,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: palette.wash,
        backgroundColor: palette.wash
    },
    focused: { borderColor: palette.text }
});
