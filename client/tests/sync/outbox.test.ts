import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import { eventually, newPhone, newPlace, newThread, newUser, photos, rate, ratingOf, runServer } from './harness';

runServer();

async function photoForm() {
    const form = new FormData();
    const create = { width: 30, height: 40, channels: 3, background: 'orange' } as const;
    form.append('photo', new Blob([await sharp({ create }).jpeg().toBuffer()]), 'photo.jpg');
    return form;
}

test('a message that the server keeps failing on holds back its own thread only', async () => {
    const { guest, owner, id } = await newThread();
    const other = await rate(guest, await newPlace(owner));
    owner.network.failsOn = (data) => data?.text === 'First';

    for (const [thread, text] of [
        [id, 'First'],
        [id, 'Second'],
        [other.id, 'Elsewhere']
    ])
        await owner.say(thread, text);

    await eventually(() => expect(guest.thread(other.id)).toMatchObject([{ text: 'Elsewhere' }]));
    expect(guest.thread(id)).toEqual([]);
    owner.network.failsOn = () => false;
    await eventually(() => expect(guest.thread(id)).toMatchObject([{ text: 'First' }, { text: 'Second' }]));
});

test('the words go while their photo fails, and it follows after a restart, though they were opened', async () => {
    const [guest, owner] = [await newPhone('consumer'), await newUser('business')];
    photos.formOf.mockImplementation(photoForm);
    guest.network.strikes = (fault, path) => fault === 'request lost' && path === '/photos';

    await guest.conversations.outbox.add({ ...ratingOf(await newPlace(owner)), photoUri: 'soup.jpg' });

    await eventually(() =>
        expect([guest.cached(), guest.queued()]).toMatchObject([[{ photoUrl: null }], [{ kind: 'photo' }]])
    );
    expect(guest.conversations.hasUnsentWords()).toBe(false);
    await owner.call('openFeedback', { params: { id: guest.cached()[0].id }, body: {} });
    await guest.restart();
    guest.network.mend();
    await eventually(() =>
        expect([guest.cached(), guest.queued()]).toMatchObject([[{ photoUrl: expect.any(String) }], []])
    );
    expect(guest.onPhotoLeftOut).not.toHaveBeenCalled();
});

test('a photo that another tab has sent meanwhile is not said to be left out', async () => {
    const [guest, owner] = [await newPhone('consumer'), await newUser('business')];
    photos.formOf.mockImplementation(photoForm);
    guest.network.strikes = (fault, path) => fault === 'request lost' && path === '/photos';
    await guest.conversations.outbox.add({ ...ratingOf(await newPlace(owner)), photoUri: 'soup.jpg' });
    await eventually(() => expect(guest.queued()).toMatchObject([{ kind: 'photo' }]));

    const { id: photoId } = await guest.call('uploadPhoto', { form: await photoForm() });
    await guest.call('attachPhoto', { params: { id: guest.cached()[0].id }, body: { photoId } });
    guest.network.mend();

    await eventually(() => expect(guest.queued()).toEqual([]));
    expect(guest.onPhotoLeftOut).not.toHaveBeenCalled();
});

test('a call whose reply is lost arrives once, with its spot', async () => {
    const [guest, owner] = [await newPhone('consumer'), await newUser('business')];
    const placeId = await newPlace(owner);
    const { items } = await owner.call('createSpots', {
        params: { id: placeId },
        body: { kind: 'table', labels: ['12'] }
    });
    guest.network.strikes = (fault) => guest.network.delivered.length === 1 && /reply lost|coming in/.test(fault);
    const call = { spotCode: items[0].code, phraseKeys: ['guest.sendSomeone'] };

    await guest.conversations.outbox.add({
        kind: 'call',
        clientId: randomUUID(),
        placeId,
        placeName: '',
        call,
        photoUri: null
    });

    await eventually(() => expect([guest.queued(), guest.cached().length]).toEqual([[], 1]));
    expect((await owner.call('listFeedback', { query: {} })).items).toMatchObject([
        { kind: 'call', score: null, spot: { kind: 'table', label: '12' } }
    ]);
});

test("a visitor's phone uses no network until there is something to send", async () => {
    const [guest, owner] = [await newPhone('consumer', new Map(), { isDormant: true }), await newUser('business')];
    const used = [];
    guest.network.strikes = (_, what) => !used.push(what);
    const rating = ratingOf(await newPlace(owner));
    await pause(200);
    expect([used, guest.status()]).toEqual([[], 'connecting']);

    await guest.conversations.outbox.add(rating);
    await eventually(() => expect([guest.status(), guest.cached().length]).toEqual(['online', 1]));
});

test('what release 0.2.0 had queued is sent, and its cache is fetched afresh', async () => {
    const { guest, owner, id } = await newThread();
    const placeId = await newPlace(owner);
    const file = new URL('../../../server/tests/backup/releases/0.2.0-browser.json', import.meta.url);
    guest.conversations.close();
    guest.stored.clear();
    for (const [key, json] of Object.entries<string>(JSON.parse(await readFile(file, 'utf8')))) {
        if (!key.includes('.outbox1.')) continue;
        const item = { ...JSON.parse(json), queuedAt: Date.now() };
        Object.assign(item.rating ?? item.message, item.rating ? { placeId } : { feedbackId: id });
        guest.stored.set(`quietword.${guest.id}.outbox1.${item.clientId}`, JSON.stringify(item));
    }
    const cache = { syncToken: 'old', feedback: [{ id, version: 99 }], threads: [] };
    guest.stored.set(`quietword.${guest.id}.cache1.feedback`, JSON.stringify(cache));

    await guest.restart();

    await eventually(() =>
        expect(guest.cached()).toMatchObject([{ text: 'Queued words' }, { lastMessage: { text: 'Queued message' } }])
    );
});
