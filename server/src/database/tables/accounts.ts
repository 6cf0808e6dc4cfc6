import type { Role } from '@quietword/contract';

export interface AccountColumns {
    users: { role: Role | null };
    flags: { kind: 'place' | 'thread' | 'renamed' | 'moved' | 'burst' };
}
