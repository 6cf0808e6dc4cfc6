import type { Json } from './columns';
import type { Answers, Feedback, FeedbackState, OpinionType } from '@quietword/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface FeedbackColumns {
    /** A trigger raises `version` and sets `changed` and `updatedAt` on every update. */
    feedback: {
        answers: Json<Answers>;
        asked: Json<Feedback['asked']>;
        opinionType: OpinionType;
        phraseKeys: Json<string[]>;
        state: Generated<FeedbackState>;
        lastMessage: Json<Feedback['lastMessage']>;
        needsReply: GeneratedAlways<boolean>;
        unreadByOwner: GeneratedAlways<boolean>;
    };
}

/** Not generated, since PostgreSQL calls every column of a view nullable. */
export type FeedbackView<Tables extends { feedback: object; rewards: object }> = Tables['feedback'] & {
    placeName: string;
    placeLogoId: string | null;
    consumerName: string;
    blockedByConsumer: boolean;
    blockedByOwner: boolean;
    rewards: Omit<Selectable<Tables['rewards']>, 'clientId'>[] | null;
};
