import { useEffect, useState } from 'react';

import { serverNow } from '@quietword/client/api/serverClock';

const TICK_MS = 15_000;

/** The server's time, for text that ages while it is shown. */
export function useNow(): number {
    const [now, setNow] = useState(serverNow);
    useEffect(() => {
        const timer = setInterval(() => setNow(serverNow()), TICK_MS);
        return () => clearInterval(timer);
    }, []);
    return now;
}
