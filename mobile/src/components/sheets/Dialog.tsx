import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useInsets } from '@hooks/useInsets';
import { useIsWide } from '@hooks/useIsWide';

import IconButton from '@components/controls/IconButton';
import Directed from '@components/layout/Directed';
import Text from '@components/text/Text';

import { MOST_FRAME_SCALE, palette, radii, sizes, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

export interface DialogProps {
    title: string;
    onClose: () => void;
    children: ReactNode;
    /** Stays in view below the children. */
    footer?: ReactNode;
}

/** Open while it is rendered. Screens use `Sheet`. React Native's `Modal` holds the keyboard's focus, which Paper's doesn't. */
export default function Dialog({ title, onClose, children, footer }: DialogProps): ReactElement {
    const { t } = useTranslation();
    const { top, bottom } = useInsets();
    const isWide = useIsWide();
    const margins = { marginTop: top + sizes.cardInset, marginBottom: Math.max(bottom, sizes.cardInset) };

    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose} aria-label={title}>
            <Directed>
                <KeyboardAvoidingView behavior='padding' style={[styles.scrim, isWide && styles.centered]}>
                    <View style={[styles.card, margins]}>
                        <View style={styles.header}>
                            <Text
                                role='heading'
                                variant='heading'
                                maxFontSizeMultiplier={MOST_FRAME_SCALE}
                                style={styles.title}
                            >
                                {title}
                            </Text>
                            <IconButton icon='close' label={t('common.close')} onPress={onClose} />
                        </View>
                        <ScrollView key={title} keyboardShouldPersistTaps='handled' contentContainerStyle={styles.body}>
                            {children}
                        </ScrollView>
                        {footer && <View style={styles.body}>{footer}</View>}
                    </View>
                    <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
                </KeyboardAvoidingView>
            </Directed>
        </Modal>
    );
}

const styles = StyleSheet.create({
    scrim: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: sizes.cardInset, backgroundColor: palette.scrim },
    centered: { justifyContent: 'center' },
    card: {
        zIndex: 1,
        flexShrink: 1,
        alignSelf: 'center',
        width: '100%',
        maxWidth: 480,
        borderRadius: radii.card,
        backgroundColor: palette.white
    },
    header: { flexDirection: 'row', alignItems: 'center', padding: space.xs, paddingStart: space.m },
    title: { flex: 1, paddingVertical: space.xs },
    body: { padding: space.m, paddingTop: space.xs, gap: space.m }
});
