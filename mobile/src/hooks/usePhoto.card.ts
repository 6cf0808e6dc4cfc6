import { useEffect, useState } from 'react';

import { call } from '@util/account/session';
import { dataAddressOf } from '@util/photos/dataAddress';

import { useIsOffline } from './useIsOffline';

export function usePhoto(url: string | null): string | undefined {
    const [loaded, setLoaded] = useState<{ url: string; address: string }>();
    const address = url?.startsWith('data:') ? url : loaded?.url === url ? loaded.address : undefined;
    // One that failed to come is fetched again when the connection returns.
    const isOffline = useIsOffline();

    useEffect(() => {
        if (url === null || address || isOffline) return;
        call('getPhoto', { params: { id: url.split('/').at(-1) ?? '' } })
            .then(dataAddressOf)
            .then((fetched) => setLoaded({ url, address: fetched }), console.error);
    }, [url, address, isOffline]);

    return address;
}
