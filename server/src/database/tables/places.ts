import type { Json } from './columns';
import type { Coordinates, PlaceKind, PlaceStatus, QuestionType } from '@quietword/contract';
import type { Generated, GeneratedAlways } from 'kysely';

export interface PlaceColumns {
    places: {
        kind: PlaceKind;
        status: Generated<PlaceStatus>;
        approved: Json<(Coordinates & { name: string }) | null> | null;
        publicRatingCount: GeneratedAlways<number | null>;
        listing: GeneratedAlways<string>;
    };
    questions: { type: QuestionType };
}
