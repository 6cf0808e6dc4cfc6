import type { Time } from './columns';
import type { Generated } from 'kysely';

export type PushKind = 'feedback' | 'message' | 'reward' | 'resolved' | 'reopened' | 'reminder';
type MailKind = 'unread' | 'reminder' | 'place_waiting';

export interface NoticeTables {
    notices: {
        id: Generated<number>;
        recipientId: string;
        kind: PushKind | 'place_waiting';
        feedbackId: string | null;
        placeId: string | null;
        createdAt: Generated<Time>;
    };
    pendingMail: { feedbackId: string; recipientId: string; reminder: boolean; dueAt: Time | null };
    deliveries: {
        id: Generated<number>;
        channel: 'push' | 'mail';
        recipientId: string;
        kind: PushKind | MailKind;
        /** Places for `place_waiting`, and feedback otherwise. */
        subjectIds: string[];
        /** Devices that have the push, or never will. */
        settledTokens: Generated<string[]>;
        attempts: Generated<number>;
        dueAt: Generated<Time>;
        createdAt: Generated<Time>;
    };
    reminderSweep: { sweptAt: Time };
}
