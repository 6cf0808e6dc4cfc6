import { setTimeout as pause } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { eventually, join, newPhone, newPlace, rate, ratingOf, runServer, switchOffPhones } from './harness';

runServer();

const ONE_FAULT_IN = 7;
const DEEDS = ['rate', 'say', 'say', 'say', 'say', 'open', 'read', 'resolve', 'reopen', 'delete', 'restart', 'wait'];
const TEAM_DEEDS = ['take', 'handle', 'join or leave'];
const step = fc.record({ does: fc.constantFrom(...DEEDS, ...TEAM_DEEDS), side: fc.nat(2), target: fc.nat(2) });

const withoutReadAt = (messages) => messages.map((message) => ({ ...message, readAt: null }));
const refused = () => null;

/** `all` is the whole list. A member's words may have been handed back while they were out of the team. */
async function expectInStep(phone, said, all, isMember) {
    expect(phone.cached()).toEqual((await phone.call('listFeedback', { query: {} })).items);
    expect({ count: phone.unread() }).toEqual(await phone.call('getUnread', {}));
    expect(
        [...phone.conversations.cache.getState().threads.keys()].filter(
            (id) => !phone.cached().some((item) => item.id === id)
        )
    ).toEqual([]);
    const isGone = ({ feedbackId }) => !all.some(({ id }) => id === feedbackId);
    // Feedback can be deleted only before its first message arrives, so none of these did.
    const unsendable = said
        .filter((message) => message.senderId === phone.id && isGone(message))
        .map(({ text }) => text);
    expect(phone.stranded().sort()).toEqual(isMember ? expect.arrayContaining(unsendable) : unsendable.sort());
    for (const { id } of phone.cached()) {
        const { items } = await phone.call('listMessages', { params: { id }, query: {} });
        // Whatever part of a thread is cached must be its very end, with no help from opening it.
        const held = phone.thread(id);
        expect(withoutReadAt(held)).toEqual(withoutReadAt(items.slice(items.length - held.length)));
    }
}

async function expectEachWordOnce(phone, said, owner) {
    for (const { id } of owner.cached()) {
        const { items } = await owner.call('listMessages', { params: { id }, query: {} });
        const own = (all) => all.filter((m) => m.feedbackId === id && m.senderId === phone.id).map(({ text }) => text);
        const isAccountedFor = (text) => own(items).includes(text) || !phone.stranded().includes(text);
        expect(own(items)).toEqual(own(said).filter(isAccountedFor));
    }
}

test('through drops, repeats, restarts and changes of the team, each word arrives once and in order, and the cache equals a fresh fetch', async () => {
    const happened = new Set<string>();

    async function run(steps, luck) {
        const phones = [await newPhone('consumer'), await newPhone('business'), await newPhone('business')];
        const [guest, owner, member] = phones;
        const [first, ...unrated] = await Promise.all([1, 2, 3, 4].map(() => newPlace(owner)));
        const ratings = new Set([(await rate(guest, first)).clientId]);
        await join(member, owner, first);
        const workplaces = new Set([first]);
        const places = [first, unrated.at(-1)];
        const said = [];
        let draws = 0;
        await eventually(() => expect(phones.map((phone) => phone.cached().length)).toEqual([1, 1, 1]));
        for (const { network } of phones)
            network.strikes = (fault) => luck[draws++ % luck.length] === 0 && Boolean(happened.add(fault));

        for (const { does, side, target } of steps) {
            const phone = phones[side];
            const { id, clientId } = phone.cached()[target] ?? phone.cached()[0] ?? {};
            const params = { id };
            if (does === 'rate' && unrated.length > 0) {
                const outgoing = ratingOf(unrated.pop());
                ratings.add(outgoing.clientId);
                await guest.conversations.outbox.add(outgoing);
            } else if (does === 'restart') {
                if (phone.queued().length > 0) happened.add('restart with words unsent');
                await phone.restart();
                if (phone.cached().length > 0) happened.add('restart from the stored cache');
            } else if (does === 'join or leave') {
                const placeId = places[target % 2];
                if (workplaces.delete(placeId)) {
                    await owner.call('removeMember', { params: { id: placeId, userId: member.id } });
                    happened.add('member removed');
                } else await join(member, owner, placeId).then(() => workplaces.add(placeId));
            } else if (does === 'say' && id) {
                said.push({ feedbackId: id, senderId: phone.id, text: `Message ${said.length}` });
                await phone.say(id, said.at(-1).text);
            } else if (does === 'delete' && id && ratings.size > 1 && guest.queued().length === 0) {
                const deleted = () => ratings.delete(clientId);
                await guest.call('deleteFeedback', { params }).then(deleted, refused);
            } else if (does === 'open' && id) await phone.conversations.threads.load(id).catch(refused);
            else if (does === 'resolve' && id) await guest.call('resolveFeedback', { params }).catch(refused);
            else if (does === 'reopen' && id) await phone.call('reopenFeedback', { params }).catch(refused);
            else if (does === 'take' && id) await phone.conversations.threads.take(id).catch(refused);
            else if (does === 'handle' && id)
                await phone.conversations.threads.act('handleFeedback', id).catch(refused);
            else if (does === 'read' && id) phone.look(id);
            await pause(does === 'wait' ? 100 : 5);
        }

        phones.forEach(({ network }) => network.mend());
        await eventually(() => expect(phones.flatMap((phone) => phone.queued())).toEqual([]));
        for (const phone of phones) {
            await eventually(() => expectInStep(phone, said, guest.cached(), phone === member));
            await eventually(() => expectEachWordOnce(phone, said, owner));
            if (phone !== member)
                expect(
                    phone
                        .cached()
                        .map(({ clientId }) => clientId)
                        .sort()
                ).toEqual([...ratings].sort());
            const { delivered } = phone.network;
            if (new Set(delivered).size < delivered.length) happened.add('delivered twice');
        }
        switchOffPhones();
    }

    const steps = fc.array(step, { minLength: 30, maxLength: 45 });
    const luck = fc.array(fc.noBias(fc.nat(ONE_FAULT_IN - 1)), { minLength: 211, maxLength: 211 });
    await fc.assert(fc.asyncProperty(steps, luck, run), {
        seed: Number(process.env.SEED ?? 20270106),
        numRuns: 12,
        endOnFailure: true
    });

    expect([...happened]).toEqual(
        expect.arrayContaining([
            'request lost',
            'reply lost',
            'frame lost going out',
            'frame lost coming in',
            'frame doubled',
            'delivered twice',
            'member removed',
            'restart with words unsent',
            'restart from the stored cache'
        ])
    );
});
