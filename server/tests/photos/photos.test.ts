import { readdirSync, readFileSync } from 'node:fs';
import { statfs } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';

import { limits } from '@quietword/contract';
import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createFairQueue } from '../../src/photos/fairQueue';
import { approvedPlace, CAFE, hoursFromNow } from '../places/support';
import { useCast } from '../places/useCast';
import { makePlace, makeUser, rate } from '../support/fixtures';
import { pathOf } from '../support/requests';
import { startServer } from '../support/server';
import { useServer } from '../support/useServer';

vi.mock('node:fs/promises', { spy: true });

const server = useServer();
const cast = useCast(server);
const picture = (width = 40, height = 20, background: any = 'red') =>
    sharp({ create: { width, height, channels: 4, background } });
const MULTIPART = { 'content-type': 'multipart/form-data; boundary=edge' };
const FILE_HEAD =
    '--edge\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\ncontent-type: image/jpeg\r\n\r\n';

function upload(sender, bytes, to = server) {
    const body = Buffer.concat([FILE_HEAD, bytes, '\r\n--edge--\r\n'].map((part) => Buffer.from(part)));
    return to.call(sender, 'uploadPhoto', { body, headers: MULTIPART });
}
const photoOf = async (sender) => (await upload(sender, await picture().png().toBuffer())).body.id;
const fetchPhoto = (sender, id) => server.call(sender, 'getPhoto', { params: { id } });
const statuses = (id, ...users) => Promise.all(users.map(async (user) => (await fetchPhoto(user, id)).status));
const stored = async (bytes) => (await fetchPhoto(cast.guest, (await upload(cast.guest, bytes)).body.id)).body;
const pixel = async (bytes, left, top) =>
    [...(await sharp(bytes).extract({ left, top, width: 1, height: 1 }).raw().toBuffer())].map((value) =>
        Math.round(value / 255)
    );

describe('an upload', () => {
    it('with orientation 6 and GPS tags is stored upright, with no metadata', async () => {
        const original = await picture()
            .composite([{ input: await picture(20, 20, 'blue').png().toBuffer(), left: 0, top: 0 }])
            .withMetadata({ orientation: 6 })
            .withExifMerge({ IFD0: { Make: 'SampleCam' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 25/1 0/1' } })
            .jpeg()
            .toBuffer();
        expect(original.includes('SampleCam')).toBe(true);

        const photo = await stored(original);
        const { width, height, exif, xmp, icc, orientation } = await sharp(photo).metadata();
        expect({ width, height, exif, xmp, icc, orientation }).toEqual({ width: 20, height: 40 });
        expect(await pixel(photo, 18, 2)).toEqual([0, 0, 1]);
        expect(await pixel(photo, 2, 38)).toEqual([1, 0, 0]);
    });

    it.each(['png', 'webp'] as const)('in %s becomes a bounded JPEG, white where it was clear', async (format) => {
        const photo = await stored(await picture(3200, 2000, '#0000').toFormat(format).toBuffer());
        expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', width: 1600, height: 1000 });
        expect(await pixel(photo, 5, 5)).toEqual([1, 1, 1]);
    });

    it('in GIF, AVIF, HEIC or SVG is stored as an ordinary picture', async () => {
        const files = [
            await picture().gif().toBuffer(),
            await picture().avif().toBuffer(),
            readFileSync(new URL('red.heic', import.meta.url)),
            '<?xml version="1.0"?>\n<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 1"><path d="M0 0h2v1H0z" fill="red"/></svg>'
        ];
        for (const file of files) {
            const photo = await stored(file);
            const { format, width, height } = await sharp(photo).metadata();
            expect([format, width / height, await pixel(photo, 5, 5)]).toEqual(['jpeg', 2, [1, 0, 0]]);
        }
    });

    it('of a long receipt stays readable', async () => {
        const photo = await stored(await picture(1080, 9000).jpeg().toBuffer());
        expect(await sharp(photo).metadata()).toMatchObject({ width: 720, height: 6000 });
    });

    it('of a white logo on nothing stays visible', async () => {
        const mark = await picture(20, 20, 'white').png().toBuffer();
        const logo = picture(40, 20, '#0000').composite([{ input: mark, left: 0, top: 0 }]);
        const photo = await stored(await logo.png().toBuffer());
        expect([await pixel(photo, 2, 2), await pixel(photo, 38, 2)]).toEqual([
            [1, 1, 1],
            [0, 0, 0]
        ]);
    });

    it('is refused when the disk is nearly full, while ratings go on', async () => {
        vi.mocked(statfs).mockResolvedValueOnce({ bavail: 1000, bsize: 4096 } as any);
        expect((await upload(cast.guest, await picture().png().toBuffer())).error.code).toBe('storage_full');
        expect((await rate(server, cast.guest, await makePlace(server, cast.owner))).feedback.state).toBe('new');
    });

    it("is refused past the account's daily share", async () => {
        const limited = await startServer({ RATE_LIMIT: 'on' });
        onTestFinished(limited.close);
        const [greedy, other] = [await makeUser(limited, 'consumer'), await makeUser(limited, 'consumer')];
        const rows = Array(200).fill({ ownerId: greedy.id, data: Buffer.alloc(1) });
        await limited.db.insertInto('photos').values(rows).execute();
        const png = await picture().png().toBuffer();
        expect((await upload(greedy, png, limited)).error.code).toBe('limit_reached');
        expect((await upload(other, png, limited)).status).toBe(201);
        expect(readdirSync(join(limited.settings.DATA_DIR, 'uploads'))).toEqual([]);
    });

    it('is refused unless it is a whole picture', async () => {
        const jpeg = await picture(400, 400).jpeg().toBuffer();
        const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"><cut';
        const replies = [
            ...[svg, '', await picture().tiff().toBuffer(), jpeg.subarray(0, 20), jpeg.subarray(0, -300)].map((bytes) =>
                upload(cast.guest, bytes)
            ),
            ...[`${FILE_HEAD}cut off`, '--edge--', 'no parts'].map((body) =>
                server.call(cast.guest, 'uploadPhoto', { body, headers: MULTIPART })
            ),
            server.call(cast.guest, 'uploadPhoto', {
                body: FILE_HEAD,
                headers: { 'content-type': 'multipart/form-data' }
            }),
            server.call(cast.guest, 'uploadPhoto', { body: {} })
        ];
        for (const { error } of await Promise.all(replies))
            expect(error).toMatchObject({ code: 'invalid', reason: 'not_image' });
    });

    it('is refused with too many bytes or pixels', async () => {
        const bomb = await picture(8, 8).jpeg().toBuffer();
        const frame = bomb.indexOf(Buffer.from([0xff, 0xc0]));
        bomb.writeUInt32BE(0x7000_7000, frame + 5);
        const unpacksWhole = await picture(6000, 6000).png({ progressive: true, compressionLevel: 1 }).toBuffer();
        for (const bytes of [
            bomb,
            unpacksWhole,
            Buffer.alloc(limits.photoBytes + 1),
            Buffer.alloc(limits.photoBytes * 2)
        ]) {
            expect((await upload(cast.guest, bytes)).status).toBe(413);
        }
    });

    it('of unstated length is refused before it ends', async () => {
        const headers = { ...MULTIPART, authorization: `Bearer ${cast.guest.sessionToken}` };
        const sending = request(server.url + pathOf('uploadPhoto'), { method: 'POST', headers }).on('error', () => {});
        const status = new Promise((resolve) => sending.on('response', (response) => resolve(response.statusCode)));
        sending.write(FILE_HEAD);
        sending.write(Buffer.alloc(limits.photoBytes + 1000));
        expect(await status).toBe(413);
        sending.destroy();
    });
});

describe('who sees a photo', () => {
    it("a feedback's: its two parties and operators, but no other consumer", async () => {
        const photoId = await photoOf(cast.guest);
        const readers = [cast.guest, cast.owner, cast.operator, cast.rival, await makeUser(server, 'consumer'), null];
        expect(await statuses(photoId, ...readers)).toEqual([200, 404, 404, 404, 404, 401]);
        await rate(server, cast.guest, await makePlace(server, cast.owner), { photoId });
        expect(await statuses(photoId, ...readers)).toEqual([200, 200, 200, 404, 404, 401]);
        expect((await fetchPhoto(cast.owner, photoId)).headers).toMatchObject({
            'content-type': 'image/jpeg',
            vary: expect.stringContaining('authorization')
        });
    });

    it('a logo: whoever sees the place, or has a thread with it', async () => {
        const logoId = await photoOf(cast.owner);
        const place = await server.ok(cast.owner, 'createPlace', { body: { ...CAFE, logoId } });
        const review = (status) => server.ok(cast.operator, 'reviewPlace', { params: place, body: { status } });
        expect(place.logoUrl).toBe(pathOf('getPhoto', { params: { id: logoId } }));
        expect(await statuses(logoId, cast.guest, cast.operator)).toEqual([404, 200]);
        await review('active');
        await rate(server, cast.guest, place);
        expect(await statuses(logoId, cast.guest, cast.rival)).toEqual([200, 200]);
        await review('suspended');
        expect(await statuses(logoId, cast.guest, cast.rival)).toEqual([200, 404]);
    });

    it("no one, by making another user's photo their logo", async () => {
        const place = await makePlace(server, cast.owner);
        for (const logoId of [await photoOf(cast.guest), 'nonsense', '']) {
            expect((await server.call(cast.owner, 'createPlace', { body: { ...CAFE, logoId } })).error).toMatchObject({
                field: 'logoId'
            });
            expect(
                (await server.call(cast.owner, 'changePlace', { params: place, body: { logoId } })).error
            ).toMatchObject({ field: 'logoId' });
        }
    });
});

it('deletes photos that are unused after a day', async () => {
    const [logoId, unused, recent, photoId] = await Promise.all(
        [cast.owner, cast.owner, cast.owner, cast.guest].map(photoOf)
    );
    await rate(server, cast.guest, await approvedPlace(server, cast.owner, cast.operator, { logoId }), { photoId });
    await server.db
        .updateTable('photos')
        .set({ createdAt: hoursFromNow(-24.1) })
        .where('id', 'in', [logoId, unused, photoId])
        .execute();
    await server.services.jobs.runNow('delete unused photos');
    expect((await Promise.all([logoId, unused, recent, photoId].map((id) => statuses(id, cast.owner)))).flat()).toEqual(
        [200, 404, 200, 200]
    );
});

it('deletes the logo of a place that has gone unapproved for 90 days', async () => {
    const logoIds = await Promise.all([cast.owner, cast.owner, cast.owner].map(photoOf));
    await approvedPlace(server, cast.owner, cast.operator, { logoId: logoIds[0] });
    for (const logoId of logoIds.slice(1)) await server.ok(cast.owner, 'createPlace', { body: { ...CAFE, logoId } });
    for (const [at, days] of [91, 89, 91].entries()) {
        const createdAt = hoursFromNow(-24 * days);
        await server.db.updateTable('photos').set({ createdAt }).where('id', '=', logoIds[at]).execute();
    }

    await server.services.jobs.runNow('delete unused photos');

    expect((await Promise.all(logoIds.map((id) => statuses(id, cast.owner)))).flat()).toEqual([200, 200, 404]);
});

it("converts one user's photo after at most one of another's many", async () => {
    const inLine = createFairQueue();
    const order: string[] = [];
    const users = ['greedy', 'greedy', 'greedy', 'greedy', 'guest'];
    await Promise.all(users.map((user) => inLine(user, async () => order.push(user))));
    expect(order).toEqual(['greedy', 'guest', 'greedy', 'greedy', 'greedy']);
});
