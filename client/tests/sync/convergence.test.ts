import { setTimeout as pause } from 'node:timers/promises';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { eventually, newPhone, newPlace, rate, ratingOf, runServer, switchOffPhones } from './harness';

runServer();

const ONE_FAULT_IN = 7;
const DEEDS = ['rate', 'say', 'say', 'say', 'say', 'open', 'read', 'resolve', 'reopen', 'delete', 'restart', 'wait'];
const step = fc.record({ does: fc.constantFrom(...DEEDS), side: fc.nat(1), target: fc.nat(2) });

const withoutReadAt = (messages) => messages.map((message) => ({ ...message, readAt: null }));
const refused = () => null;

async function expectInStep(phone, said) {
    expect(phone.cached()).toEqual((await phone.call('listFeedback', { query: {} })).items);
    const isGone = ({ feedbackId }) => !phone.cached().some(({ id }) => id === feedbackId);
    // Feedback can be deleted only before its first message arrives, so none of these did.
    const unsendable = said.filter((message) => message.senderId === phone.id && isGone(message));
    expect(phone.stranded().sort()).toEqual(unsendable.map(({ text }) => text).sort());
    for (const { id } of phone.cached()) {
        const { items } = await phone.call('listMessages', { params: { id }, query: {} });
        const own = (all) => all.filter((m) => m.feedbackId === id && m.senderId === phone.id).map(({ text }) => text);
        expect(own(items)).toEqual(own(said));
        // Whatever part of a thread is cached must be its very end, with no help from opening it.
        const held = phone.thread(id);
        expect(withoutReadAt(held)).toEqual(withoutReadAt(items.slice(items.length - held.length)));
    }
}

test('through drops, repeats and restarts, each word arrives once and in order, and the cache equals a fresh fetch', async () => {
    const happened = new Set<string>();

    async function run(steps, luck) {
        const phones = [await newPhone('consumer'), await newPhone('business')];
        const [guest, owner] = phones;
        const [first, ...unrated] = await Promise.all([1, 2, 3, 4].map(() => newPlace(owner)));
        const ratings = new Set([(await rate(guest, first)).clientId]);
        const said = [];
        let draws = 0;
        await eventually(() => expect(phones.map((phone) => phone.cached().length)).toEqual([1, 1]));
        for (const { network } of phones)
            network.strikes = (fault) => luck[draws++ % luck.length] === 0 && Boolean(happened.add(fault));

        for (const { does, side, target } of steps) {
            const phone = phones[side];
            const { id, clientId } = phone.cached()[target] ?? phone.cached()[0] ?? {};
            const params = { id };
            const upTo = phone.thread(id).at(-1)?.id;
            if (does === 'rate' && unrated.length > 0) {
                const outgoing = ratingOf(unrated.pop());
                ratings.add(outgoing.clientId);
                await guest.conversations.outbox.add(outgoing);
            } else if (does === 'restart') {
                if (phone.queued().length > 0) happened.add('restart with words unsent');
                await phone.restart();
                if (phone.cached().length > 0) happened.add('restart from the stored cache');
            } else if (does === 'say' && id) {
                said.push({ feedbackId: id, senderId: phone.id, text: `Message ${said.length}` });
                await phone.say(id, said.at(-1).text);
            } else if (does === 'delete' && id && ratings.size > 1 && guest.queued().length === 0) {
                const deleted = () => ratings.delete(clientId);
                await guest.call('deleteFeedback', { params }).then(deleted, refused);
            } else if (does === 'open' && id) await phone.conversations.threads.load(id).catch(refused);
            else if (does === 'resolve' && id) await guest.call('resolveFeedback', { params }).catch(refused);
            else if (does === 'reopen' && id) await phone.call('reopenFeedback', { params }).catch(refused);
            else if (does === 'read' && upTo)
                await phone.conversations.connection.request('message:read', { feedbackId: id, upTo }).catch(refused);
            await pause(does === 'wait' ? 100 : 5);
        }

        phones.forEach(({ network }) => network.mend());
        await eventually(() => expect(phones.flatMap((phone) => phone.queued())).toEqual([]));
        for (const phone of phones) {
            await eventually(() => expectInStep(phone, said));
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
            'restart with words unsent',
            'restart from the stored cache'
        ])
    );
});
