import { useQuery } from '@tanstack/react-query';

import { call } from '@util/account/session';
import { dataAddressOf } from '@util/photos/dataAddress';

const KEEP_MS = 10 * 60_000;

/** A `photoUrl` or `logoUrl` as something an image can show. Photos need the session, which an image can't send. */
export function usePhoto(url: string | null): string | undefined {
    const id = url?.split('/').at(-1) ?? '';
    const isInline = url?.startsWith('data:') === true;
    const { data } = useQuery({
        queryKey: ['getPhoto', id],
        queryFn: async () => dataAddressOf(await call('getPhoto', { params: { id } })),
        enabled: url !== null && !isInline,
        // A photo never changes, but one that failed to come is fetched again when the connection returns.
        staleTime: ({ state }) => (state.data ? 'static' : 0),
        gcTime: KEEP_MS
    });
    return isInline ? url : data;
}
