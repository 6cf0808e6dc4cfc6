import { ingredientPhrases } from './ingredients';
import { emergencyPhrases, moneyPhrases, takesValue } from './kinds';

import type { PlaceKind } from '../rules/placeKinds';
import type { PhraseKey } from './keys';
import type { NamedSpot } from './wording';

/** Where a guest is, as far as it is known. */
export interface Setting {
    placeKind?: PlaceKind | null;
    spotKind?: NamedSpot['kind'] | null;
}

const GUEST_TOPICS = {
    safety: emergencyPhrases,
    food: [
        'problem.notServed',
        'problem.late',
        'problem.order',
        'problem.cold',
        'problem.undercooked',
        'problem.hair',
        'problem.taste',
        'problem.missing',
        'guest.replace',
        'guest.otherTable',
        'guest.water',
        'guest.bill',
        'guest.cancel'
    ],
    diet: [...ingredientPhrases('allergy'), 'guest.vegetarian', 'guest.vegan', 'guest.halal', 'guest.kosher'],
    ingredients: ingredientPhrases('ask'),
    room: [
        'problem.hotWater',
        'problem.tooCold',
        'problem.tooHot',
        'problem.key',
        'problem.towels',
        'problem.neighbours',
        'problem.wifi',
        'problem.dirty',
        'problem.power',
        'problem.leak',
        'problem.pests',
        'problem.smell',
        'problem.broken',
        'problem.missing',
        'guest.otherRoom',
        'guest.checkOutAt',
        'guest.luggage'
    ],
    service: [
        'problem.wait',
        'problem.pastTurn',
        'problem.form',
        'problem.unclear',
        'problem.rude',
        'guest.sendSomeone',
        'guest.interpreter',
        'guest.manager',
        'guest.waited',
        'guest.howLong',
        'guest.findWay'
    ],
    payment: [
        'problem.bill',
        'problem.extraItem',
        'problem.chargedTwice',
        'problem.shelfPrice',
        'problem.payment',
        'problem.price',
        'problem.booking',
        'problem.ticket',
        'guest.bill',
        'guest.receipt',
        'guest.refund',
        'guest.rebook',
        'guest.cancel'
    ],
    goods: [
        'problem.damaged',
        'problem.expired',
        'problem.shelfPrice',
        'problem.missing',
        'problem.soldOut',
        'guest.exchange',
        'guest.replace',
        'guest.refund'
    ],
    venue: [
        'problem.toilets',
        'problem.dirty',
        'problem.seatTaken',
        'problem.view',
        'problem.noisy',
        'problem.tooCold',
        'problem.tooHot',
        'problem.smell',
        'problem.broken',
        'problem.wifi',
        'guest.otherSeat',
        'guest.water'
    ],
    access: ['problem.lift', 'problem.steps', 'guest.wheelchair', 'guest.senses', 'guest.sitDown', 'guest.interpreter'],
    lost: ['problem.lostBag', 'problem.lostValuables', 'problem.lostItem', 'problem.stolen', 'problem.lostChild'],
    where: [
        'guest.atTable',
        'guest.inRoom',
        'guest.atSeat',
        'guest.atEntrance',
        'guest.atCounter',
        'guest.stillHere',
        'guest.left'
    ],
    answers: ['chat.yes', 'chat.no', 'chat.dontKnow', 'chat.notUnderstood', 'guest.thanks', 'guest.waited', 'guest.age']
} satisfies Record<string, PhraseKey[]>;
type GuestTopic = keyof typeof GUEST_TOPICS;

const STAFF_TOPICS = {
    action: [
        'reply.coming',
        'reply.inMinutes',
        'reply.checking',
        'reply.fixing',
        'reply.bringing',
        'reply.cleaning',
        'reply.speakToThem',
        'reply.move',
        'reply.newKey',
        'reply.otherDish',
        'reply.done'
    ],
    questions: [
        'reply.where',
        'reply.details',
        'reply.howLong',
        'reply.whichAllergy',
        'reply.showProof',
        'reply.whatWish',
        'reply.allRight',
        'settled.ask'
    ],
    answers: [
        'chat.yes',
        'chat.no',
        'chat.dontKnow',
        'chat.notUnderstood',
        'reply.sorry',
        'reply.cannot',
        'reply.unavailable',
        'reply.notToday',
        'reply.thanks',
        'reply.glad',
        'reply.goodIdea',
        'reply.tellTeam',
        'reply.seeYou'
    ],
    safety: [
        'reply.firstAid',
        'reply.security',
        'reply.called',
        'reply.callNow',
        'reply.needAmbulance',
        'reply.breathing',
        'reply.stay',
        'reply.getOut',
        'reply.dontEat',
        'reply.childAge',
        'reply.childFound'
    ],
    payment: [...moneyPhrases, 'reply.amountRight', 'reply.rebook', 'reply.stayUntil'],
    service: ['reply.next', 'reply.counter', 'reply.toCounter', 'reply.comeAt', 'reply.interpreter', 'reply.stepFree'],
    lost: ['reply.searching', 'reply.found', 'reply.notFound'],
    contains: ['reply.notSure', ...ingredientPhrases('contains')],
    without: ingredientPhrases('without')
} satisfies Record<string, PhraseKey[]>;

export interface PhraseTopic {
    name: GuestTopic | keyof typeof STAFF_TOPICS;
    keys: PhraseKey[];
}

interface Offer {
    /** The topics that follow safety, ahead of the rest. */
    topics: GuestTopic[];
    likeliest: PhraseKey[];
}

const OFFERS = {
    table: {
        topics: ['food', 'diet', 'ingredients', 'payment', 'service', 'venue'],
        likeliest: [
            'problem.notServed',
            'problem.late',
            'problem.order',
            'problem.cold',
            'problem.bill',
            'problem.allergy'
        ]
    },
    room: {
        topics: ['room', 'payment', 'service', 'access', 'lost'],
        likeliest: [
            'problem.hotWater',
            'problem.dirty',
            'problem.key',
            'problem.towels',
            'problem.neighbours',
            'problem.wifi'
        ]
    },
    event: {
        topics: ['venue', 'lost', 'access', 'service', 'payment'],
        likeliest: [
            'problem.wait',
            'problem.toilets',
            'problem.seatTaken',
            'problem.lostBag',
            'problem.medical',
            'problem.harassed'
        ]
    },
    public_service: {
        topics: ['service', 'access', 'venue', 'payment', 'lost'],
        likeliest: [
            'problem.wait',
            'problem.pastTurn',
            'problem.form',
            'problem.unclear',
            'problem.rude',
            'problem.lift'
        ]
    },
    product: {
        topics: ['goods', 'payment', 'service', 'ingredients'],
        likeliest: [
            'problem.damaged',
            'problem.expired',
            'problem.shelfPrice',
            'problem.missing',
            'problem.price',
            'problem.unclear'
        ]
    },
    // It may be a restaurant, a hotel or a shop.
    business: {
        topics: ['service', 'payment', 'food', 'room', 'goods', 'venue'],
        likeliest: ['problem.wait', 'problem.dirty', 'problem.bill', 'problem.order', 'problem.rude', 'problem.broken']
    }
} satisfies Record<PlaceKind | 'table' | 'room', Offer>;

function offerFor({ placeKind, spotKind }: Setting): Offer {
    // A public service's rooms and tables are not a hotel's or a restaurant's.
    if (placeKind && placeKind !== 'business' && !(placeKind === 'event' && spotKind === 'table'))
        return OFFERS[placeKind];
    if (spotKind === 'table' || spotKind === 'room') return OFFERS[spotKind];
    return OFFERS[spotKind === 'seat' ? 'event' : 'business'];
}

/** The few problems to show before a guest opens the topics. */
export function likelyProblems(setting: Setting): PhraseKey[] {
    return offerFor(setting).likeliest;
}

/** All that a guest can say in the chat: safety first, then what suits the place. */
export function guestTopics(setting: Setting): PhraseTopic[] {
    const names = new Set<GuestTopic>([
        'safety',
        ...offerFor(setting).topics,
        ...(Object.keys(GUEST_TOPICS) as GuestTopic[])
    ]);
    return [...names].map((name) => ({ name, keys: GUEST_TOPICS[name] }));
}

/** What a rating or a call can hold, which is no answer and no number. */
export function openingTopics(setting: Setting): PhraseTopic[] {
    return guestTopics(setting)
        .filter(({ name }) => name !== 'answers' && name !== 'where')
        .map(({ name, keys }) => ({ name, keys: keys.filter((key) => !takesValue(key)) }));
}

export function staffTopics(): PhraseTopic[] {
    return Object.entries(STAFF_TOPICS).map(([name, keys]) => ({ name: name as PhraseTopic['name'], keys }));
}

export const compliments: PhraseKey[] = [
    'compliment.staff',
    'compliment.fast',
    'compliment.clean',
    'compliment.quality',
    'compliment.value',
    'compliment.atmosphere'
];
