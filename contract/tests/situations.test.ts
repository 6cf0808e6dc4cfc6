import { describe, expect, it } from 'vitest';

import {
    answersTo,
    compliments,
    englishPhrasebook,
    guestTopics,
    isMoneyPhrase,
    isProblemPhrase,
    isUrgentPhrase,
    likelyProblems,
    openingTopics,
    phraseValueKind,
    placeKinds,
    repliesTo,
    staffTopics,
    takesValue
} from '../src';

const TABLE = { placeKind: 'business', spotKind: 'table' } as const;
const ROOM = { placeKind: 'business', spotKind: 'room' } as const;
const OFFICE = { placeKind: 'public_service' } as const;
const EVENT = { placeKind: 'event' } as const;
const SHOP = { placeKind: 'product' } as const;

const keysOf = (topics) => topics.flatMap(({ keys }) => keys);
const isStaffs = (key) => /^(reply|contains|without)\./.test(key);

// Each is a conversation, of which the team's every line must be among the ready replies by then.
const SITUATIONS: [string, object, string][] = [
    ['nobody has taken the order', TABLE, 'problem.notServed reply.where guest.atTable reply.coming'],
    ['the food is 40 minutes late', TABLE, 'problem.late guest.waited reply.sorry reply.inMinutes'],
    ['a wrong dish', TABLE, 'problem.order reply.replace guest.howLong reply.inMinutes'],
    ['a cold dish', TABLE, 'problem.cold reply.replace'],
    ['an undercooked dish', TABLE, 'problem.undercooked reply.noCharge'],
    ['a hair in a dish', TABLE, 'problem.hair reply.sorry reply.replace'],
    [
        'a reaction to nuts',
        TABLE,
        'problem.allergy reply.whichAllergy allergy.nuts reply.needAmbulance chat.yes reply.called'
    ],
    ['pork?', TABLE, 'ask.pork reply.checking contains.pork'],
    ['meat?', TABLE, 'ask.meat without.meat'],
    ['gluten?', TABLE, 'ask.gluten reply.notSure'],
    ['an item too many', TABLE, 'problem.extraItem reply.correctBill'],
    ['a card charged twice', TABLE, 'problem.chargedTwice reply.showProof chat.yes reply.refundExtra'],
    ['another table', TABLE, 'guest.otherTable reply.move'],
    ['no hot water', ROOM, 'problem.hotWater reply.fixing guest.howLong reply.inMinutes'],
    ['a cold room', ROOM, 'problem.tooCold reply.notToday reply.move'],
    ['the key', ROOM, 'problem.key reply.newKey reply.counter'],
    ['towels', ROOM, 'problem.towels reply.bringing'],
    ['loud neighbours', ROOM, 'problem.neighbours reply.speakToThem'],
    ['the Wi-Fi', ROOM, 'problem.wifi reply.fixing'],
    ['a lost booking', ROOM, 'problem.booking reply.showProof reply.found'],
    ['a late check-out, declined', ROOM, 'guest.checkOutAt reply.cannot reply.stayUntil chat.yes'],
    ['an hour past their turn', OFFICE, 'problem.pastTurn reply.howLong guest.waited reply.next reply.toCounter'],
    ['a form', OFFICE, 'problem.form reply.coming'],
    ['a wheelchair and no lift', OFFICE, 'problem.lift guest.wheelchair reply.where guest.atEntrance reply.stepFree'],
    ['an interpreter', OFFICE, 'guest.interpreter reply.interpreter reply.comeAt chat.yes'],
    ['a lost child', EVENT, 'problem.lostChild reply.childAge guest.age reply.stay reply.childFound'],
    ['someone fainted', EVENT, 'problem.fainted reply.where guest.atSeat reply.breathing chat.yes reply.firstAid'],
    ['harassment', EVENT, 'problem.harassed reply.security'],
    ['the toilets', EVENT, 'problem.toilets reply.cleaning'],
    ['a taken seat', EVENT, 'problem.seatTaken guest.atSeat reply.speakToThem'],
    ['a lost bag', EVENT, 'problem.lostBag reply.searching reply.found reply.counter'],
    ["the shelf's price", SHOP, 'problem.shelfPrice reply.checking reply.refundExtra'],
    ['damaged goods', SHOP, 'problem.damaged reply.refund'],
    ['goods out of date', SHOP, 'problem.expired guest.exchange reply.showProof reply.exchange']
];

describe('with taps alone', () => {
    it.each(SITUATIONS)('settles %s', (_name, setting, conversation) => {
        const lines = conversation.split(' ');
        expect(keysOf(guestTopics(setting).slice(0, 5))).toContain(lines[0]);
        lines.forEach((key, index) => {
            const [before, last] = [lines.slice(0, index), lines[index - 1]];
            if (isStaffs(key)) expect(repliesTo(before.filter((said) => !isStaffs(said)))).toContain(key);
            else expect(last && isStaffs(last) ? answersTo(last) : keysOf(guestTopics(setting))).toContain(key);
        });
        expect(answersTo('settled.ask')).toEqual(['settled.yes', 'settled.no']);
    });

    it('reaches every phrase of a conversation through a topic', () => {
        const offered = [...keysOf(guestTopics({})), ...keysOf(staffTopics()), ...compliments];
        const spoken = Object.keys(englishPhrasebook).filter((key) =>
            /^(reply|guest|chat|problem|compliment|allergy|ask|contains|without)\.[^_]+$/.test(key)
        );
        expect(spoken.filter((key) => !offered.includes(key))).toEqual([]);
    });

    it('has a ready reply to all that a rating or a call can hold', () => {
        const keys = keysOf(openingTopics({}));
        expect(keys.filter((key) => takesValue(key) || repliesTo([key]).length === 0)).toEqual([]);
    });
});

describe('what is offered', () => {
    it('starts with safety, then with what suits the place', () => {
        for (const placeKind of placeKinds) expect(guestTopics({ placeKind })[0].keys.every(isUrgentPhrase)).toBe(true);
        expect([ROOM, TABLE, OFFICE].map((setting) => guestTopics(setting)[1].name)).toEqual([
            'room',
            'food',
            'service'
        ]);
        expect(likelyProblems(ROOM)).not.toContain('problem.cold');
    });

    it('answers an urgent phrase before a later one', () => {
        expect(repliesTo(['problem.fainted', 'problem.cold'])[0]).toBe('reply.firstAid');
    });

    it('never suggests that a dish is free of an allergen, unless the guest asked about that one', () => {
        for (const key of keysOf(guestTopics({}))) {
            const allowed = key.startsWith('ask.') ? [key.replace('ask', 'without')] : [];
            expect(repliesTo([key]).filter((reply) => reply.startsWith('without.'))).toEqual(allowed);
            expect(repliesTo([key])[0] ?? '').not.toMatch(/^without/);
        }
    });
});

describe('the kinds of phrase', () => {
    it('are told apart', () => {
        const keys = ['problem.allergy', 'allergy.crustaceans', 'problem.cold', 'reply.refund', 'guest.refund', null];
        expect(keys.map(isUrgentPhrase)).toEqual([true, true, false, false, false, false]);
        expect(keys.map(isProblemPhrase)).toEqual([true, true, true, false, false, false]);
        expect(keys.map(isMoneyPhrase)).toEqual([false, false, false, true, false, false]);
    });

    it('take the value that their text has a place for', () => {
        for (const [key, text] of Object.entries(englishPhrasebook).filter(([name]) =>
            /^(reply|guest|problem)\.[^_]+$/.test(name)
        )) {
            const kind = { count: 'minutes', n: 'number', time: 'hour' }[/{{(\w+)}}/.exec(text)?.[1] ?? ''] ?? null;
            expect(phraseValueKind(key), key).toBe(kind);
        }
    });
});
