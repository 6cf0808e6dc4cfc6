import { AppState } from 'react-native';

import { ApiError } from '@quietword/client/api/ApiError';
import pLimit from 'p-limit';

import { applyLanguage, useReaderLanguage } from '../language/readerLanguage';
import { usePreferences } from '../storage/preferences';
import { call, keepUser, useSession } from './session';

import type { RouteRequest, User } from '@quietword/contract';

const inTurn = pLimit(1);

async function takeLanguage(userId: string | null, language: string | null): Promise<void> {
    if (language !== usePreferences.getState().language) await applyLanguage(language);
    usePreferences.setState({ language, agreed: userId === null ? null : { userId, language } });
}

async function tell(body: RouteRequest<'changeMe'>['body']): Promise<void> {
    await keepUser(await call('changeMe', { body }));
}

/** Whichever of device and account has changed since they last agreed is passed to the other. */
async function agreeWith({ id: userId, language: inUse, languageChosen }: User): Promise<void> {
    const { language, agreed } = usePreferences.getState();
    const chosen = languageChosen ? inUse : null;
    // A choice from before signing in goes to an account that has none, and gives way to one that has.
    const isChangedHere = agreed ? language !== agreed.language : language !== null && chosen === null;
    if (isChangedHere) {
        await tell({ language });
        usePreferences.setState({ agreed: { userId, language } });
    } else if (!agreed || chosen !== language) {
        await takeLanguage(userId, chosen);
    }
}

async function reconcile(): Promise<void> {
    const { agreed } = usePreferences.getState();
    if (agreed && agreed.userId !== useSession.getState().user?.id) await takeLanguage(null, null);

    const signedIn = useSession.getState().user;
    // A guest's choice stays the device's, so that it follows them into an account.
    if (signedIn && !signedIn.isGuest) await agreeWith(signedIn);

    const { user } = useSession.getState();
    const deviceLanguage = useReaderLanguage.getState().language;
    const isInUse = AppState.currentState !== 'background';
    if (user && !user.languageChosen && user.language !== deviceLanguage && isInUse) await tell({ deviceLanguage });
}

/** What fails is tried again with the next news of the user, which every new connection brings. */
function reconcileSoon(): void {
    if (inTurn.pendingCount > 0) return;
    inTurn(reconcile).catch((error: unknown) => error instanceof ApiError || console.warn(error));
}

/** A language that a person chose belongs to their account, on every device. Returns the way to stop. */
export function keepLanguageWithAccount(): () => void {
    const stops = [
        useSession.subscribe(({ user }, before) => user !== before.user && reconcileSoon()),
        usePreferences.subscribe(({ language }, before) => language !== before.language && reconcileSoon())
    ];
    reconcileSoon();
    return () => stops.forEach((stop) => stop());
}
