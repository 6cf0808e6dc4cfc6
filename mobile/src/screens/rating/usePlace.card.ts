import { useApi } from '@hooks/useApi';

import { usePage } from '@util/card/page';

import type { usePlace as useAppPlace } from './usePlace';

/** The card's own place came with the page. It stays known after it has closed, so that no typed words vanish. */
export function usePlace(id: string): ReturnType<typeof useAppPlace> {
    const own = usePage(({ place }) => (place?.id === id ? place : undefined));
    const { data, ...read } = useApi('getPlace', { params: { id } }, { enabled: !own });
    return { ...read, place: own ?? data };
}
