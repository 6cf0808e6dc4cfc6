import { ingredientPhrases } from './ingredients';
import { isUrgentPhrase } from './kinds';

import type { OpinionType } from '../rules/feedbackStates';
import type { PhraseKey } from './keys';

/** What is said, and what the other side is likeliest to say to it. */
type Exchange = [said: PhraseKey[], answers: PhraseKey[]];

/** The team's ready replies to an opinion that holds no phrase, likeliest first. */
export const repliesByOpinion: Record<OpinionType, PhraseKey[]> = {
    praise: ['reply.glad', 'reply.thanks', 'reply.tellTeam', 'reply.seeYou'],
    suggestion: ['reply.goodIdea', 'reply.thanks', 'reply.details', 'reply.tellTeam'],
    criticism: ['reply.sorry', 'reply.thanks', 'reply.details', 'reply.fixing', 'reply.coming'],
    complaint: ['reply.coming', 'reply.sorry', 'reply.where', 'reply.details', 'reply.fixing', 'reply.replace']
};

// No list here says that a dish is free of something. That is offered only in answer to the very question.
const STAFF_REPLIES: Exchange[] = [
    [
        ['problem.allergy'],
        ['reply.firstAid', 'reply.dontEat', 'reply.needAmbulance', 'reply.called', 'reply.whichAllergy']
    ],
    [
        ['problem.medical', 'problem.fainted'],
        ['reply.firstAid', 'reply.called', 'reply.breathing', 'reply.needAmbulance', 'reply.where']
    ],
    [['problem.lostChild'], ['reply.coming', 'reply.stay', 'reply.childAge', 'reply.searching', 'reply.childFound']],
    [
        ['problem.harassed', 'problem.unsafe', 'problem.stolen'],
        ['reply.coming', 'reply.security', 'reply.where', 'reply.called']
    ],
    [['problem.fire'], ['reply.getOut', 'reply.called', 'reply.coming', 'reply.where']],
    [['problem.trapped'], ['reply.coming', 'reply.called', 'reply.where', 'reply.inMinutes']],
    [
        ingredientPhrases('allergy'),
        ['reply.coming', 'reply.checking', 'reply.dontEat', 'reply.notSure', 'reply.otherDish']
    ],
    [
        ['guest.vegetarian', 'guest.vegan', 'guest.halal', 'guest.kosher'],
        ['reply.coming', 'reply.checking', 'reply.otherDish', 'reply.unavailable']
    ],
    [
        [
            'problem.notServed',
            'problem.form',
            'problem.unclear',
            'problem.payment',
            'guest.sendSomeone',
            'guest.manager',
            'guest.findWay',
            'guest.senses',
            'guest.sitDown'
        ],
        ['reply.coming', 'reply.inMinutes', 'reply.counter', 'reply.where', 'reply.sorry']
    ],
    [['problem.late'], ['reply.inMinutes', 'reply.checking', 'reply.sorry', 'reply.bringing', 'reply.noCharge']],
    [
        ['problem.wait', 'problem.pastTurn', 'guest.waited'],
        ['reply.inMinutes', 'reply.coming', 'reply.sorry', 'reply.next', 'reply.toCounter', 'reply.howLong']
    ],
    [['guest.howLong'], ['reply.inMinutes', 'reply.checking', 'reply.comeAt', 'chat.dontKnow']],
    [
        ['problem.order', 'problem.cold', 'problem.undercooked', 'problem.hair', 'problem.taste', 'guest.replace'],
        ['reply.coming', 'reply.sorry', 'reply.replace', 'reply.inMinutes', 'reply.noCharge']
    ],
    [
        ['problem.missing', 'problem.towels', 'guest.water', 'guest.bill', 'guest.receipt'],
        ['reply.bringing', 'reply.inMinutes', 'reply.coming', 'reply.unavailable']
    ],
    [
        [
            'problem.hotWater',
            'problem.tooCold',
            'problem.tooHot',
            'problem.wifi',
            'problem.power',
            'problem.leak',
            'problem.broken'
        ],
        ['reply.fixing', 'reply.coming', 'reply.inMinutes', 'reply.move', 'reply.notToday']
    ],
    [['problem.key'], ['reply.coming', 'reply.newKey', 'reply.counter', 'reply.inMinutes']],
    [
        ['problem.neighbours', 'problem.noisy', 'problem.seatTaken'],
        ['reply.coming', 'reply.speakToThem', 'reply.move', 'reply.sorry']
    ],
    [
        ['problem.dirty', 'problem.toilets', 'problem.smell', 'problem.pests', 'problem.hazard'],
        ['reply.coming', 'reply.cleaning', 'reply.sorry', 'reply.inMinutes', 'reply.move']
    ],
    [
        ['problem.view', 'guest.otherTable', 'guest.otherRoom', 'guest.otherSeat'],
        ['reply.move', 'reply.checking', 'reply.inMinutes', 'reply.unavailable']
    ],
    [
        ['problem.bill', 'problem.extraItem'],
        ['reply.coming', 'reply.checking', 'reply.correctBill', 'reply.amountRight']
    ],
    [
        ['problem.chargedTwice', 'problem.shelfPrice'],
        ['reply.checking', 'reply.showProof', 'reply.refundExtra', 'reply.amountRight']
    ],
    [
        ['problem.booking', 'problem.ticket'],
        ['reply.showProof', 'reply.checking', 'reply.found', 'reply.rebook', 'reply.counter']
    ],
    [['guest.rebook'], ['reply.checking', 'reply.rebook', 'reply.comeAt', 'reply.cannot']],
    [['guest.cancel'], ['reply.checking', 'reply.done', 'reply.noCharge', 'reply.cannot']],
    [['guest.checkOutAt'], ['chat.yes', 'reply.stayUntil', 'reply.checking', 'reply.cannot']],
    [['guest.luggage'], ['chat.yes', 'reply.counter', 'reply.cannot']],
    [['guest.interpreter'], ['reply.interpreter', 'reply.inMinutes', 'reply.comeAt', 'reply.unavailable']],
    [
        ['problem.lift', 'problem.steps', 'guest.wheelchair'],
        ['reply.coming', 'reply.stepFree', 'reply.where', 'reply.inMinutes']
    ],
    [
        ['problem.lostBag', 'problem.lostValuables', 'problem.lostItem'],
        ['reply.searching', 'reply.counter', 'reply.found', 'reply.notFound']
    ],
    [
        ['problem.damaged', 'problem.expired', 'guest.exchange'],
        ['reply.sorry', 'reply.counter', 'reply.showProof', 'reply.exchange', 'reply.refund', 'reply.cannot']
    ],
    [['problem.soldOut'], ['reply.coming', 'reply.checking', 'reply.bringing', 'reply.unavailable']],
    [['guest.refund'], ['reply.showProof', 'reply.counter', 'reply.refund', 'reply.cannot']],
    [
        ['problem.rude', 'problem.price'],
        ['reply.sorry', 'reply.coming', 'reply.tellTeam', 'reply.whatWish']
    ],
    [
        ['guest.atTable', 'guest.inRoom', 'guest.atSeat', 'guest.atEntrance', 'guest.atCounter', 'guest.stillHere'],
        ['reply.coming', 'reply.inMinutes']
    ],
    [['guest.left'], ['reply.sorry', 'reply.tellTeam', 'reply.whatWish']],
    [
        ['chat.notUnderstood', 'settled.no'],
        ['reply.coming', 'reply.whatWish']
    ]
];

const GUEST_ANSWERS: Exchange[] = [
    [['settled.ask'], ['settled.yes', 'settled.no']],
    [
        ['reply.where'],
        ['guest.atTable', 'guest.inRoom', 'guest.atSeat', 'guest.atEntrance', 'guest.atCounter', 'guest.left']
    ],
    [['reply.howLong'], ['guest.waited']],
    [['reply.childAge'], ['guest.age']],
    [['reply.whichAllergy'], [...ingredientPhrases('allergy'), 'chat.dontKnow']],
    [
        ['reply.needAmbulance', 'reply.breathing'],
        ['chat.yes', 'chat.no', 'chat.dontKnow']
    ],
    [
        ['reply.allRight', 'reply.otherDish', 'reply.comeAt', 'reply.stayUntil', 'reply.showProof'],
        ['chat.yes', 'chat.no', 'guest.thanks']
    ],
    [['reply.whatWish'], ['guest.sendSomeone', 'guest.replace', 'guest.refund', 'guest.cancel', 'guest.manager']],
    [
        ['reply.cannot', 'reply.unavailable', 'reply.notToday', 'reply.amountRight'],
        ['guest.thanks', 'guest.manager', 'chat.notUnderstood']
    ],
    [
        [
            'reply.coming',
            'reply.checking',
            'reply.fixing',
            'reply.bringing',
            'reply.cleaning',
            'reply.move',
            'reply.replace',
            'reply.interpreter',
            'reply.firstAid',
            'reply.security'
        ],
        ['guest.thanks', 'guest.howLong', 'guest.stillHere']
    ]
];

function answersIn(exchanges: Exchange[], key: string): PhraseKey[] {
    return exchanges.find(([said]) => said.includes(key as PhraseKey))?.[1] ?? [];
}

function repliesToOne(key: string): PhraseKey[] {
    const asked = ingredientPhrases('ask')
        .find((ask) => ask === key)
        ?.slice('ask.'.length);
    if (asked === undefined) return answersIn(STAFF_REPLIES, key);
    return ['reply.checking', `contains.${asked}`, `without.${asked}`, 'reply.notSure'] as PhraseKey[];
}

/**
 * The team's replies to the guest's phrases, given oldest first. An urgent one is answered first, then the latest.
 * Empty when none of them calls for a particular reply.
 */
export function repliesTo(said: readonly (string | null | undefined)[]): PhraseKey[] {
    const latestFirst = said.filter((key) => typeof key === 'string').reverse();
    return [...new Set([...latestFirst.filter(isUrgentPhrase), ...latestFirst].flatMap(repliesToOne))];
}

/** A guest's likeliest answers to the team's phrase. */
export function answersTo(reply: string | null | undefined): PhraseKey[] {
    return answersIn(GUEST_ANSWERS, reply ?? '');
}
