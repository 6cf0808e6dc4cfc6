import type { Json, Time } from './columns';
import type { Coordinates, PlaceKind, PlaceStatus, QuestionType } from '@quietword/contract';
import type { Generated } from 'kysely';

export interface PlaceTables {
    photos: { id: Generated<string>; ownerId: string; data: Buffer; createdAt: Generated<Time> };
    places: {
        id: Generated<string>;
        clientId: string | null;
        ownerId: string;
        name: string;
        kind: PlaceKind;
        address: string;
        searchText: Generated<string>;
        postalCode: string | null;
        lat: number;
        lng: number;
        geohash: string;
        startsAt: Time | null;
        endsAt: Time | null;
        openingHours: string | null;
        timeZone: string;
        status: Generated<PlaceStatus>;
        statusReason: string | null;
        approved: Json<(Coordinates & { name: string }) | null> | null;
        suspendedWithOwner: Generated<boolean>;
        logoId: string | null;
        ratingCount: Generated<number>;
        scoreSum: Generated<number>;
        recommendCount: Generated<number>;
        createdAt: Generated<Time>;
    };
    questions: {
        id: Generated<string>;
        placeId: string;
        order: number;
        text: string;
        type: QuestionType;
        phraseKey: string | null;
        language: string;
        active: Generated<boolean>;
    };
    flags: {
        id: Generated<string>;
        kind: 'place' | 'thread' | 'renamed' | 'moved';
        reason: string;
        placeId: string;
        feedbackId: string | null;
        reporterId: string | null;
        accusedId: string;
        createdAt: Generated<Time>;
        closedAt: Time | null;
    };
}
