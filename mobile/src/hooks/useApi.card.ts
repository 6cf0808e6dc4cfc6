import { useCallback, useEffect, useState } from 'react';

import { createEmitter } from '@quietword/client/sync/emitter';

import { call } from '@util/account/session';
import { usePage } from '@util/card/page';

import type { ItemOf, ListRoute, PagedSource } from './useApi';
import type { Reply, Request } from '@quietword/client/api/client';
import type { Page, RouteName } from '@quietword/contract';

interface Read<Data> {
    data: Data | undefined;
    error: unknown;
    isLoading: boolean;
    refetch: () => Promise<void>;
}

const outdated = createEmitter<RouteName[]>();

/** The page's own card, which the server put into it. */
export async function refreshCard(): Promise<void> {
    const { query, isPreview } = usePage.getState();
    const card = await call(isPreview ? 'previewCard' : 'getCard', { query });
    usePage.setState(({ place }) => ({
        card: isPreview ? { ...card, state: 'open' } : card,
        place: card.place ?? place
    }));
}

async function refresh(names: RouteName[]): Promise<void> {
    outdated.emit(names);
    if (names.includes('getCard') || names.includes('getPlace')) await refreshCard().catch(() => null);
}

export const useRefresh = (): typeof refresh => refresh;

/** The card page reads little, so it keeps a reply only while it shows it. */
export function useApi<Name extends RouteName>(
    name: Name,
    request: Request<Name>,
    { enabled = true }: { enabled?: boolean } = {}
): Read<Reply<Name>> {
    const card = usePage((page) => page.card);
    const key = JSON.stringify(request);
    // Every screen here is about the one card.
    const isOwnCard = name === 'getCard';
    const isWanted = enabled && !isOwnCard;
    const [read, setRead] = useState<{ key: string; data?: Reply<Name>; error?: unknown }>();

    const refetch = useCallback(
        () =>
            call(name, JSON.parse(key) as Request<Name>).then(
                (data) => setRead({ key, data }),
                (error: unknown) => setRead((last) => ({ ...(last?.key === key && last), key, error }))
            ),
        [name, key]
    );
    useEffect(() => {
        if (!isWanted) return;
        void refetch();
        return outdated.listen((names) => void (names.includes(name) && refetch()));
    }, [isWanted, name, refetch]);

    const { data, error = null } = read?.key === key ? read : {};
    return { data: isOwnCard ? (card as Reply<Name>) : data, error, isLoading: isWanted && !data && !error, refetch };
}

/** A list's first page. */
export function useApiPages<Name extends ListRoute>(
    name: Name,
    request: Request<Name>,
    options?: { enabled?: boolean }
): PagedSource<ItemOf<Name>> {
    const { data, refetch, ...read } = useApi(name, request, options);
    const items = (data as Page<ItemOf<Name>> | undefined)?.items ?? [];
    return { ...read, items, isLoadingMore: false, loadMore: () => undefined, refresh: refetch };
}
