import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';

import { useInsets } from '@hooks/useInsets';
import { useIsOffline } from '@hooks/useIsOffline';
import { useScreenFocus } from '@hooks/useScreenFocus';

import IconButton from '@components/controls/IconButton';
import Notice from '@components/status/Notice';
import UserText from '@components/text/UserText';

import { goBack } from '@util/navigation/navigate';
import { MOST_FRAME_SCALE, palette, sizes, space } from '@util/theme';

import type { ReactElement, ReactNode } from 'react';

interface ScreenProps {
    title: string;
    /** Which place the screen is about. */
    subtitle?: string;
    /** A tab's first screen, with a larger title and no way back. */
    isRoot?: boolean;
    onBack?: () => void;
    /** Icon buttons at the end of the header. */
    actions?: ReactNode;
    /** A `ScrollBody` or a `PagedList`, and whatever stays fixed around it. */
    children: ReactNode;
}

/** The frame of every screen: clear of the status bar and the keyboard, with the header and the offline banner. */
export default function Screen({
    title,
    subtitle,
    isRoot,
    onBack = goBack,
    actions,
    children
}: ScreenProps): ReactElement {
    const { t } = useTranslation();
    const { top, left, right } = useInsets();
    const isOffline = useIsOffline();
    const focusable = { ref: useScreenFocus(!isRoot), tabIndex: -1 };

    return (
        <KeyboardAvoidingView
            behavior='padding'
            style={[styles.screen, { paddingTop: top, paddingHorizontal: Math.max(left, right) }]}
        >
            <View style={[styles.header, isRoot && styles.rootHeader]}>
                {!isRoot && <IconButton icon='chevron-back' label={t('common.back')} onPress={onBack} />}
                <View style={styles.titles}>
                    <UserText
                        {...focusable}
                        role='heading'
                        aria-level={1}
                        variant={isRoot ? 'title' : 'heading'}
                        tone='accent'
                        inRow
                        numberOfLines={2}
                        maxFontSizeMultiplier={MOST_FRAME_SCALE}
                        style={styles.title}
                    >
                        {title}
                    </UserText>
                    {subtitle !== undefined && (
                        <UserText variant='caption' tone='muted' inRow numberOfLines={1}>
                            {subtitle}
                        </UserText>
                    )}
                </View>
                {actions}
            </View>
            {isOffline && <Notice banner kind='waiting' icon='cloud-offline-outline' text={t('common.offline')} />}
            {children}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.white },
    header: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.target + space.s, padding: space.xs },
    rootHeader: { paddingStart: space.m },
    titles: { flex: 1 },
    title: { outlineStyle: 'solid', outlineWidth: 0 }
});
