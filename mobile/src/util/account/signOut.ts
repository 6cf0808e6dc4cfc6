import { call, endSession, useSession } from './session';

const PATIENCE_MS = 2000;

/** Signs out on this device whether or not the server can be told. */
export async function signOut(): Promise<void> {
    const { user } = useSession.getState();
    await new Promise((carryOn) => {
        const timer = setTimeout(carryOn, PATIENCE_MS);
        call('signOut', {})
            .then(carryOn, carryOn)
            .finally(() => clearTimeout(timer));
    });
    await endSession('signedOut', user);
}
