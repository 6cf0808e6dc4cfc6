import type { Json } from './columns';
import type {
    Answers,
    Feedback,
    FeedbackKind,
    FeedbackState,
    OpinionType,
    PlaceKind,
    Side,
    SpotKind,
    ThreadLine
} from '@quietword/contract';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface FeedbackColumns {
    /** Triggers derive the columns that can't be written, and raise `version`, `changed` and `updatedAt`. */
    feedback: {
        kind: Generated<FeedbackKind>;
        spotKind: SpotKind | null;
        answers: Json<Answers>;
        asked: Json<Feedback['asked']>;
        opinionType: OpinionType | null;
        phraseKeys: Json<string[]>;
        state: Generated<FeedbackState>;
        lastMessage: Json<Feedback['lastMessage']>;
        lines: Json<(Omit<ThreadLine, 'name'> & { userId: string | null })[]>;
        withheldReward: Feedback['withheldReward'];
        day: Generated<string>;
        movedAt: Generated<string>;
        isProblem: GeneratedAlways<boolean>;
        urgent: GeneratedAlways<boolean>;
        needsReply: GeneratedAlways<boolean>;
        unreadByConsumer: GeneratedAlways<boolean>;
        facets: GeneratedAlways<number>;
    };
    messages: { side: Side };
    spots: { kind: SpotKind };
}

/** Not generated, since PostgreSQL calls every column of a view nullable. */
export type FeedbackView<Tables extends { feedback: object; rewards: object }> = Tables['feedback'] & {
    placeName: string;
    placeKind: PlaceKind;
    placeLogoId: string | null;
    consumerName: string;
    takerName: string | null;
    ownerSuspended: boolean;
    shownLines: ThreadLine[];
    rewards: Omit<Selectable<Tables['rewards']>, 'clientId' | 'stockVersion' | 'redeemedBy'>[] | null;
};
