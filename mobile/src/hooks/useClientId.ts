import { useRef } from 'react';

import { newId } from '@util/device/newId';

/** Gives the same id for as long as the same thing is sent, so that trying again after a lost reply creates it once. */
export function useClientId(): (sent: object) => string {
    const last = useRef<{ sent: string; id: string }>(null);

    return (fields) => {
        const sent = JSON.stringify(fields);
        if (last.current?.sent !== sent) last.current = { sent, id: newId() };
        return last.current.id;
    };
}
