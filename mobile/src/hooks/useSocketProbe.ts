import { useEffect } from 'react';

import { useAccount } from '@providers/AccountProvider';

import { onReturn } from '@util/device/onReturn';

/** Tests the socket, and sends what waits, whenever the user comes back. */
export function useSocketProbe(): void {
    const { connection, outbox } = useAccount().conversations;

    useEffect(
        () =>
            onReturn(() => {
                connection.check();
                outbox.flush();
            }),
        [connection, outbox]
    );
}
