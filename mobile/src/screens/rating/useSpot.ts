import { useApi } from '@hooks/useApi';

import type { Card } from '@quietword/contract';

/** Null without a card, and for one that has been revoked. */
export function useSpot(code: string | undefined): Card['spot'] {
    const { data } = useApi('getCard', { query: { code } }, { enabled: code !== undefined, staleTime: 60_000 });
    return (code !== undefined && data?.spot) || null;
}
