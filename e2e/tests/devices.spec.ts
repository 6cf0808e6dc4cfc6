// The camera, under the server's content security policy.
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import sharp from 'sharp';

import { test as base } from '../support/fixtures';
import { button, openTab, row } from '../support/screens';
import { startServer } from '../support/server';

const CAMERA_FILE = join(tmpdir(), `quietword-camera-${process.pid}.y4m`);
const [WIDTH, HEIGHT] = [640, 480];

const test = base.extend({
    server: [
        async ({}, use) => {
            const server = await startServer();
            await use(server);
            await Promise.all([server.stop(), rm(CAMERA_FILE, { force: true })]);
        },
        { scope: 'worker', timeout: 120_000 }
    ]
});
test.describe.configure({ mode: 'default' });
test.use({
    launchOptions: {
        executablePath: process.env.CHROME_PATH,
        args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${CAMERA_FILE}`]
    }
});

/** Chromium plays this one grey frame as its camera. */
async function holdBeforeCamera(picture: Buffer) {
    const brightness = await sharp(picture)
        .resize(WIDTH, HEIGHT, { fit: 'contain' })
        .extractChannel(1)
        .raw()
        .toBuffer();
    const header = Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F15:1 Ip A1:1 C420\nFRAME\n`);
    await writeFile(CAMERA_FILE, Buffer.concat([header, brightness, Buffer.alloc(brightness.length / 2, 128)]));
}

test("the camera redeems the Wallet's QR code, and a second scan says what and when", async ({ seed, open }) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const place = await seed.place(manager);
    await seed.lastAutomaticOffer(manager, place);
    await seed.rating(consumer, place);
    const guest = await open(consumer);
    await openTab(guest, 'Wallet');
    await row(guest, 'Free coffee').click();
    await expect(guest.getByRole('dialog').getByRole('img', { name: 'QR code' })).toBeVisible();
    await holdBeforeCamera(await guest.screenshot());

    const till = await open(manager);
    await till.context().grantPermissions(['camera']);
    await openTab(till, 'Redeem');
    await button(till, 'Scan QR code').click();
    await expect(till.getByRole('alert')).toContainText(/Redeemed\. Give the guest:.*Free coffee/);

    await button(till, 'Scan QR code').click();
    await expect(till.getByRole('alert')).toContainText(/Already used\.Redeemed on .*Free coffee/);
});
