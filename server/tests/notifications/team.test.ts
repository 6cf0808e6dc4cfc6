import { expect, test } from 'vitest';

import { makePlace, makeUser, rate, type TestUser } from '../support/fixtures';
import { connectAs } from '../support/sockets';
import { useWorker } from './useWorker';

const rig = useWorker();
const setDuty = (user: TestUser, onDuty: boolean) => rig.server.ok(user, 'setDuty', { body: { onDuty } });

async function makeTeam() {
    const { server } = rig;
    const [owner, guest] = [await makeUser(server, 'business'), await makeUser(server, 'consumer')];
    const place = await makePlace(server, owner);
    await Promise.all([rig.addBrowser(owner), rig.addBrowser(guest)]);
    const [ana, ben] = [await rig.addMember(place), await rig.addMember(place)];
    /** How many pushes the owner, Ana and Ben have had since the last look. */
    async function told(seconds = 0) {
        await rig.pass(seconds);
        const counts = [owner, ana, ben].map((user) => rig.webPushesTo(user).length);
        rig.mocks.webPushes.length = 0;
        return counts;
    }
    const complain = async (fields = {}) => (await rate(server, guest, place, fields)).feedback;
    return { owner, ana, ben, guest, place, told, complain };
}

test.each([
    [
        [true, true, true],
        [1, 1, 1]
    ],
    [
        [false, true, false],
        [0, 1, 0]
    ],
    [
        [false, false, false],
        [1, 0, 0]
    ]
])('with %j on duty, %j are told', async (duties, counts) => {
    const { owner, ana, ben, told, complain } = await makeTeam();
    await Promise.all([owner, ana, ben].map((user, index) => setDuty(user, duties[index])));
    await complain();
    expect(await told()).toEqual(counts);
});

test('taking tells the guest and quiets the others, but not the owner from reminders, nor anyone from a fire', async () => {
    const { ana, guest, told, complain } = await makeTeam();
    const params = await complain();
    await told();
    await rig.server.ok(ana, 'takeFeedback', { params });
    await rig.pass();
    expect(rig.webPushesTo(guest)).toMatchObject([{ body: 'Someone is taking care of it.' }]);
    const socket = await connectAs(rig.server, guest);

    await socket.say(params.id, 'Hello?');
    expect(await told()).toEqual([0, 1, 0]);
    expect(await told(300)).toEqual([1, 1, 0]);
    await socket.say(params.id, 'Fire', { phraseKey: 'problem.fire' });
    expect(await told()).toEqual([1, 1, 1]);
    await setDuty(ana, false);
    await socket.say(params.id, 'Anyone?');
    expect(await told()).toEqual([1, 0, 1]);
});

test('a member who is removed gets neither the push that waited for its retry nor the mail', async () => {
    const { owner, ana, place, told, complain } = await makeTeam();
    rig.mocks.refuse(await rig.addBrowser(ana), { status: 503, reason: 'Down' });
    await complain();
    expect(await told()).toEqual([1, 0, 1]);
    await rig.server.ok(owner, 'removeMember', { params: { id: place.id, userId: ana.id } });
    expect([await told(60), rig.mailTo(ana)]).toEqual([[0, 0, 0], []]);
});

test('after a block, resolving and reopening alert nobody', async () => {
    const { owner, guest, told, complain } = await makeTeam();
    const params = await complain();
    await told();
    await rig.server.ok(owner, 'block', { params });
    await rig.server.call(guest, 'resolveFeedback', { params });
    await rig.server.call(guest, 'reopenFeedback', { params });
    expect([await told(3600), rig.mailTo(owner)]).toEqual([[0, 0, 0], []]);
});

test('an alert names the spot and the score or the urgency, and a call is a call', async () => {
    const { server } = rig;
    const { owner, ana, place, complain } = await makeTeam();
    const spot = async (kind: string, label: string) =>
        (await server.ok(owner, 'createSpots', { params: place, body: { kind, labels: [label] } })).items[0].code;
    await complain({ spotCode: await spot('table', '12'), text: 'A secret' });
    const call = { clientId: 'call', spotCode: await spot('room', '4'), phraseKeys: ['problem.fire'] };
    await server.ok(await makeUser(server, 'consumer'), 'submitCall', { body: call });
    await rig.pass();
    expect(
        rig
            .webPushesTo(ana)
            .map(({ title, body, isProblem }) => [title, body, isProblem])
            .sort()
    ).toEqual([
        [place.name, 'Room 4, urgent\nA guest is asking for someone.', true],
        [place.name, 'Table 12, 2 stars\nYou have new feedback.', true]
    ]);
});

test('the team sees who can be reached, and a stranger does not', async () => {
    const { server } = rig;
    const { owner, ana, ben, place, complain } = await makeTeam();
    const reach = async () => {
        const { items } = await server.ok(owner, 'listReach', { params: place });
        return [owner, ana, ben].map(({ id }) => items.find(({ userId }) => userId === id)?.reach);
    };
    expect(await reach()).toEqual(['push', 'push', 'push']);
    await server.ok(ana, 'changeMe', { body: { notifyByPush: false } });
    rig.mocks.refuse(await rig.addBrowser(ben), { status: 403, reason: 'Forbidden' });
    await complain();
    await rig.pass();
    expect(await reach()).toEqual(['push', 'none', 'none']);
    server.settings.SMTP_URL = 'smtp://127.0.0.1';
    expect(await reach()).toEqual(['push', 'mail', 'mail']);
    expect((await server.call(await makeUser(server, 'business'), 'listReach', { params: place })).status).toBe(404);
});
