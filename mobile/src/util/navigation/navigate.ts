import {
    CommonActions,
    createNavigationContainerRef,
    type NavigationState,
    type ParamListBase,
    type PartialState,
    StackActions
} from '@react-navigation/native';

import { useSession } from '../account/session';
import { type ScreenName, type ScreenParams, tabs, tabsOfRole } from './screenMap';

export type Destination = {
    [Name in ScreenName]: undefined extends ScreenParams[Name]
        ? [name: Name, params?: ScreenParams[Name]]
        : [name: Name, params: ScreenParams[Name]];
}[ScreenName];

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Opens a screen in the tab that holds it, or returns to it when it is already in that tab's stack. */
export function goTo(...[screen, params]: Destination): void {
    const role = useSession.getState().user?.role;
    const tab = role && tabsOfRole[role].find((name) => tabs[name].screens.some((held) => held === screen));
    navigationRef.dispatch(
        tab
            ? CommonActions.navigate(
                  'Tabs',
                  { screen: tab, params: { screen, params, initial: false, pop: true } },
                  { pop: true }
              )
            : CommonActions.navigate(screen, params, { pop: true })
    );
}

/** Opens a screen of the current stack above the open one, also one of the same name. A double tap opens it once. */
export function push(...[screen, params]: Destination): void {
    const open = navigationRef.getCurrentRoute();
    if (open?.name === screen && JSON.stringify(open.params) === JSON.stringify(params)) return;
    navigationRef.dispatch(StackActions.push(screen, params));
}

/** Takes the place of the current screen, in the same stack. */
export function replaceWith(...[screen, params]: Destination): void {
    navigationRef.dispatch(StackActions.replace(screen, params));
}

/** Closes the current stack's screens, down to its root. */
export function leaveStack(): void {
    navigationRef.dispatch(StackActions.popToTop());
}

export function goBack(): void {
    if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** The screen that Back leads to, within the current stack. */
export function screenBeneath(): ScreenName | undefined {
    let state: NavigationState | PartialState<NavigationState> | undefined = navigationRef.getRootState();
    let beneath: string | undefined;
    while (state) {
        const index: number = state.index ?? state.routes.length - 1;
        beneath = state.type === 'tab' ? undefined : state.routes[index - 1]?.name;
        state = state.routes[index]?.state;
    }
    return beneath as ScreenName | undefined;
}
