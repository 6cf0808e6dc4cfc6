import { create } from 'zustand';

import type { Destination } from './navigate';
import type { ScreenName } from './screenMap';

const ON_THE_CARD = ['Rate', 'Call', 'Thanks', 'Thread', 'EditFeedback', 'Privacy', 'Terms'] as const;

export type CardScreenName = (typeof ON_THE_CARD)[number];

export interface Opened {
    name: CardScreenName;
    params: object | undefined;
}

// The address stays the card's. Each entry of the browser's history holds the screens that lie above the card's front.
const inHistory = (): Opened[] => (history.state as { stack?: Opened[] } | null)?.stack ?? [];

interface Stack {
    stack: Opened[];
    /** Whether any screen has been open since the page loaded. */
    hasMoved: boolean;
}

export const useStack = create<Stack>(() => ({ stack: [], hasMoved: false }));

const current = (): Opened[] => useStack.getState().stack;

let isGoingBack = false;

/** Gives the history one entry per open screen. It goes back only after a while, and then this runs again. */
function writeHistory(): void {
    if (isGoingBack) return;
    const stack = current();
    const written = inHistory().length;
    if (written > stack.length) {
        isGoingBack = true;
        history.go(stack.length - written);
        return;
    }
    history.replaceState({ stack: stack.slice(0, written) }, '');
    for (let depth = written + 1; depth <= stack.length; depth++)
        history.pushState({ stack: stack.slice(0, depth) }, '');
}

function show(stack: Opened[]): void {
    useStack.setState({ stack, hasMoved: true });
    // Leaving the stack and opening a screen often come together.
    queueMicrotask(writeHistory);
}

/** Shows what was open before a reload, and follows Back and Forward. */
export function followHistory(): void {
    useStack.setState({ stack: inHistory(), hasMoved: inHistory().length > 0 });
    addEventListener('popstate', () => {
        if (!isGoingBack) return useStack.setState({ stack: inHistory(), hasMoved: true });
        isGoingBack = false;
        writeHistory();
    });
}

/** The card's front stands for the list of feedback. Any other screen is the app's. */
function open(beneath: Opened[], [screen, params]: Destination): void {
    const name = ON_THE_CARD.find((held) => held === screen);
    if (name) show([...beneath, { name, params }]);
    else if (screen === 'MyFeedback') show([]);
    else location.assign(screen === 'Wallet' ? '/wallet' : '/');
}

export function goTo(...destination: Destination): void {
    // A thread lies right on the card's front, also one that Thanks was showing.
    const at = destination[0] === 'Thread' ? 0 : current().findIndex(({ name }) => name === destination[0]);
    open(at < 0 ? current() : current().slice(0, at), destination);
}

export function push(...destination: Destination): void {
    const [name, params] = destination;
    if (JSON.stringify(current().at(-1)) !== JSON.stringify({ name, params })) open(current(), destination);
}

export function replaceWith(...destination: Destination): void {
    open(current().slice(0, -1), destination);
}

export function leaveStack(): void {
    show([]);
}

export function goBack(): void {
    show(current().slice(0, -1));
}

export function screenBeneath(): ScreenName | undefined {
    return current().length === 1 ? 'SpotCard' : current().at(-2)?.name;
}
