import { useSyncExternalStore } from 'react';

import { useOptionalAccount } from '@providers/AccountProvider';

const never = () => (): void => undefined;

/** True when the server has been slow or out of reach for a moment, whether it or the network is at fault. */
export function useIsOffline(): boolean {
    const loop = useOptionalAccount()?.loop;
    const connection = loop?.connection.store;
    const isCut = useSyncExternalStore(
        connection?.subscribe ?? never,
        () => connection?.getState().status === 'offline'
    );
    const isLate = useSyncExternalStore(loop?.isLate.subscribe ?? never, () => loop?.isLate.getState() === true);
    return isCut || isLate;
}
