import { StyleSheet, View } from 'react-native';

import { CommonActions, getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsWide } from '@hooks/useIsWide';
import { useUnreadCount } from '@hooks/useUnreadCount';

import Touchable from '@components/controls/Touchable';
import Icon from '@components/images/Icon';
import CountBadge from '@components/status/CountBadge';
import Text from '@components/text/Text';

import { screensWithoutTabBar, type TabName, tabs } from '@util/navigation/screenMap';
import { MOST_FRAME_SCALE, palette, radii, sizes, space } from '@util/theme';
import { scalable } from '@util/typeface';

import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

/** Icons along the foot of a phone, or a labelled rail in a wide window. */
export default function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
    const { t } = useTranslation();
    const isWide = useIsWide();
    const unread = useUnreadCount();
    const sideInset = Math.max(insets.left, insets.right);
    const current = state.routes[state.index];
    const screen = current && getFocusedRouteNameFromRoute(current);
    if (!isWide && screensWithoutTabBar.some((name) => name === screen)) return null;

    return (
        <View
            role='navigation'
            style={
                isWide
                    ? [styles.rail, { paddingTop: insets.top + space.s, marginStart: sideInset }]
                    : [styles.bar, { paddingBottom: insets.bottom, paddingHorizontal: sideInset }]
            }
        >
            {isWide && (
                <Text variant='title' tone='accent' style={styles.brand}>
                    {t('common.appName')}
                </Text>
            )}
            <View role='tablist' style={isWide ? styles.railTabs : styles.barTabs}>
                {state.routes.map((route) => {
                    const name = route.name as TabName;
                    const select = (): void => {
                        // A second tap on the open tab returns its stack to the root.
                        navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                        if (route !== current)
                            navigation.dispatch({ ...CommonActions.navigate(name), target: state.key });
                    };
                    const count = name === 'inbox' || name === 'feedback' ? unread : 0;
                    return (
                        <Tab
                            key={name}
                            name={name}
                            isOpen={route === current}
                            isWide={isWide}
                            count={count}
                            onPress={select}
                        />
                    );
                })}
            </View>
        </View>
    );
}

interface TabProps {
    name: TabName;
    isOpen: boolean;
    isWide: boolean;
    count: number;
    onPress: () => void;
}

function Tab({ name, isOpen, isWide, count, onPress }: TabProps): ReactElement {
    const { t } = useTranslation();
    const tab = t(`common.tabs.${name}`);
    const { icon } = tabs[name];

    return (
        <Touchable
            role='tab'
            aria-selected={isOpen}
            aria-label={count > 0 ? t('common.tabWithUnread', { tab, count }) : tab}
            onPress={onPress}
            style={isWide ? [styles.railTab, isOpen && styles.openRailTab] : styles.barTab}
        >
            <Icon
                name={isOpen ? icon : `${icon}-outline`}
                size={isWide ? 24 : sizes.tabIcon}
                tone={isOpen ? 'accent' : 'muted'}
            />
            {isWide && (
                <Text variant='name' tone={isOpen ? 'deepAccent' : 'text'} style={styles.label}>
                    {tab}
                </Text>
            )}
            <CountBadge count={count} style={!isWide && styles.floatingBadge} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    bar: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: palette.line, backgroundColor: palette.white },
    barTabs: { flexDirection: 'row' },
    barTab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 54 },
    floatingBadge: { position: 'absolute', top: 3, start: '55%' },
    rail: {
        width: scalable(sizes.rail, MOST_FRAME_SCALE),
        paddingHorizontal: space.s,
        gap: space.l,
        borderEndWidth: StyleSheet.hairlineWidth,
        borderColor: palette.line,
        backgroundColor: palette.white
    },
    brand: { paddingHorizontal: space.s, flexShrink: 0 },
    railTabs: { gap: space.xs },
    railTab: { flexDirection: 'row', alignItems: 'center', gap: space.s, padding: space.s, borderRadius: radii.button },
    openRailTab: { backgroundColor: palette.accentWash },
    label: { flex: 1 }
});
