import { appPaths, type Role } from '@quietword/contract';
import {
    getStateFromPath,
    type LinkingOptions,
    type ParamListBase,
    type PathConfigMap
} from '@react-navigation/native';

import { roleHeadingFor } from '@util/account/arrival';
import { serverUrl } from '@util/api/serverUrl';
import { type ScreenName, screenPaths, signedOutScreens, tabs, tabsOfRole } from '@util/navigation/screenMap';

type Linking = LinkingOptions<ParamListBase>;

const prefixes = ['quietword://', serverUrl];

/** In a browser a card's address opens the card page, so the app's own screens for it live elsewhere. */
const ALIASES: Partial<Record<ScreenName, string[]>> = {
    PlaceDetail: [appPaths.place(':placeId')],
    Rate: [`${appPaths.place(':placeId')}/rate`],
    SpotCard: [appPaths.spot(':code')]
};

function pathsOf(names: readonly ScreenName[]): PathConfigMap<ParamListBase> {
    return Object.fromEntries(names.map((name) => [name, { path: screenPaths[name], alias: ALIASES[name] }]));
}

function signedOutLinking(): Linking {
    return {
        prefixes,
        config: { initialRouteName: 'SignIn', screens: pathsOf(signedOutScreens) },
        getStateFromPath(path, options) {
            const next = path.replace(/^\/*/, '/');
            const state = getStateFromPath(next, options);
            if (state || next === '/') return state;
            // Any other address waits until the user is signed in. A table card's guest is most likely new.
            const first = roleHeadingFor(next) ? screenPaths.SignUp : screenPaths.SignIn;
            return getStateFromPath(`${first}?next=${encodeURIComponent(next)}`, options);
        }
    };
}

export const screensWithoutRole: ScreenName[] = ['ChooseRole', 'Terms', 'Privacy'];

/** What opens over the tabs. A guest can still sign in. */
export function screensOverTabs(isGuest: boolean): ScreenName[] {
    return ['SignInLink', 'Join', ...(isGuest ? (['SignIn', 'SignUp', 'RequestLink'] as const) : [])];
}

function signedInLinking(role: Role, isGuest: boolean): Linking {
    const stacks = tabsOfRole[role].map((tab) => {
        const { screens } = tabs[tab];
        return [tab, { initialRouteName: screens[0], screens: pathsOf(screens) }];
    });
    const Tabs = { screens: Object.fromEntries(stacks) } as PathConfigMap<ParamListBase>[string];
    return { prefixes, config: { initialRouteName: 'Tabs', screens: { Tabs, ...pathsOf(screensOverTabs(isGuest)) } } };
}

/** `undefined` when no one is signed in, and `null` for a user who has no role yet. */
export function linkingFor(role: Role | null | undefined, isGuest = false): Linking {
    if (role === undefined) return signedOutLinking();
    return role === null
        ? { prefixes, config: { initialRouteName: 'ChooseRole', screens: pathsOf(screensWithoutRole) } }
        : signedInLinking(role, isGuest);
}
