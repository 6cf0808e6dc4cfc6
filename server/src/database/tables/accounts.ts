import type { Time } from './columns';
import type { Role } from '@quietword/contract';
import type { Generated } from 'kysely';

export interface AccountTables {
    users: {
        id: Generated<string>;
        email: string;
        emailVerified: Generated<boolean>;
        passwordHash: string | null;
        displayName: string;
        role: Role | null;
        language: string;
        notifyByPush: Generated<boolean>;
        notifyByMail: Generated<boolean>;
        suspended: Generated<boolean>;
        createdAt: Generated<Time>;
    };
    sessions: {
        id: Generated<string>;
        userId: string;
        /** Began with a sign-in link, and may still set a password without the old one. */
        byLink: Generated<boolean>;
        /** The newest generation of tokens that the device has been seen to hold. */
        generation: Generated<number>;
        generationSince: Generated<Time>;
    };
    sessionTokens: {
        tokenHash: string;
        refreshHash: string;
        sessionId: string;
        generation: number;
        issuedAt: Generated<Time>;
    };
    devices: { token: string; platform: 'ios' | 'android'; sessionId: string; userId: string };
    signInLinks: { tokenHash: string; email: string; language: string; expiresAt: Time };
    attempts: { key: string; count: number; resetsAt: Time };
}
