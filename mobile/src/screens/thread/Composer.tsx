import { type ReactElement, useState } from 'react';

import { StyleSheet, View } from 'react-native';

import { fitsCharacters, textLimits } from '@quietword/contract';
import { useTranslation } from 'react-i18next';

import { useDraft } from '@hooks/useDraft';

import ErrorText from '@components/ErrorText';
import IconButton from '@components/IconButton';
import Input from '@components/Input';

import { sendsOnEnter } from '@util/sendKey';
import { palette, radii, sizes, space } from '@util/theme';

import { useSend } from './useSend';

interface ComposerProps {
    feedbackId: string;
}

const TALLEST = 130;

export default function Composer({ feedbackId }: ComposerProps): ReactElement {
    const { t } = useTranslation();
    const [text = '', setText] = useDraft<string>(`message.${feedbackId}`);
    const [contentHeight, setContentHeight] = useState(0);
    const [isFocused, setFocused] = useState(false);
    const sendWords = useSend(feedbackId);
    const fits = fitsCharacters(text, textLimits.message);
    const canSend = fits && text.trim() !== '';

    function send(): void {
        if (!canSend) return;
        void sendWords({ text }).then((isStored) => isStored || setText(text));
        setText(undefined);
    }

    return (
        <View style={styles.composer}>
            <ErrorText>{fits ? null : t('common.problems.too_long', { limit: textLimits.message })}</ErrorText>
            <View style={styles.line}>
                <Input
                    {...sendsOnEnter(send)}
                    multiline
                    value={text}
                    onChangeText={(typed) => setText(typed || undefined)}
                    onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    placeholder={t('thread.message')}
                    aria-label={t('thread.message')}
                    style={[
                        styles.input,
                        isFocused && styles.focused,
                        text === ''
                            ? styles.empty
                            : { minHeight: Math.max(sizes.target, Math.min(contentHeight, TALLEST)) }
                    ]}
                />
                <IconButton filled icon='send' label={t('common.send')} disabled={!canSend} onPress={send} />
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
    focused: { borderColor: palette.accent },
    empty: { height: sizes.target }
});
