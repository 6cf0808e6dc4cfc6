import { API_PREFIX } from '@quietword/contract';

export function photoUrl(id: string | null): string | null {
    return id && `${API_PREFIX}/photos/${id}`;
}
