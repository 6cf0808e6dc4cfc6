import { Image, KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LanguagePicker from '@components/language/LanguagePicker';
import Text from '@components/text/Text';

import { space } from '@util/theme';
import mark from '@assets/mark.png';

import type { ReactElement, ReactNode } from 'react';

interface WelcomeProps {
    /** The product's name, unless given. */
    title?: string;
    /** The line that says what Quietword is, unless given. */
    intro?: string;
    children: ReactNode;
}

/** The frame of the screens that lead into the app: the mark above one narrow column. */
export default function Welcome({ title, intro, children }: WelcomeProps): ReactElement {
    const { t } = useTranslation();
    const { top, bottom, left, right } = useSafeAreaInsets();

    return (
        <KeyboardAvoidingView
            behavior='padding'
            style={[styles.screen, { paddingTop: top, paddingHorizontal: Math.max(left, right) }]}
        >
            <ScrollView
                keyboardShouldPersistTaps='handled'
                contentContainerStyle={[styles.content, { paddingBottom: bottom + space.l }]}
            >
                <View style={styles.language}>
                    <LanguagePicker />
                </View>
                <View style={styles.column}>
                    <View style={styles.head}>
                        <Image source={mark} alt='' aria-hidden style={styles.mark} />
                        <Text role='heading' variant='display' tone='accent' centered>
                            {title ?? t('common.appName')}
                        </Text>
                        <Text tone='muted' centered>
                            {intro ?? t('account.tagline')}
                        </Text>
                    </View>
                    {children}
                </View>
            </ScrollView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
    content: { flexGrow: 1, paddingHorizontal: space.l, paddingTop: space.xs },
    column: { alignSelf: 'center', width: '100%', maxWidth: 400, marginVertical: 'auto', gap: space.m },
    language: { alignItems: 'flex-end' },
    head: { gap: space.xs, paddingBottom: space.s },
    mark: { alignSelf: 'center', width: 56, height: 56, marginBottom: space.xs }
});
