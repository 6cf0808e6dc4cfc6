import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { button, field, text } from './screens';

import type { Point, Seed } from './seed';
import type { Place, Session } from '@quietword/contract';

export const WORDS = 'Your words, in any language (optional)';

const QUESTIONS = [
    { text: 'How was the service?', type: 'stars' },
    { text: 'Was your table clean?', type: 'yesno' },
    { text: 'What did you order?', type: 'text' }
];

export const radio = (page: Page, name: string) => page.getByRole('radio', { name });

export const step = (page: Page, number: number, total: number) => text(page, `Step ${number} of ${total}`);

export const addQuestions = (seed: Seed, owner: Session, { id }: Place, questions = QUESTIONS) =>
    seed.call(owner, 'PUT', `/places/${id}/questions`, { questions });

/** The web app saves the place's questions and the later screens a moment after Nearby appears. */
export async function keptForOffline(guest: Page) {
    await expect(radio(guest, '2 stars')).toBeVisible();
    await guest.waitForFunction(() => {
        const fetched = performance.getEntriesByType('resource').map(({ name }) => name);
        return ['/place-details', '/Rate-', '/Thanks-'].every((part) => fetched.some((url) => url.includes(part)));
    });
}

/** From Nearby, at a place without questions, up to the last tap. */
export async function writeComplaint(guest: Page, words?: string) {
    await radio(guest, '2 stars').click();
    await radio(guest, 'Complaint').click();
    if (words) await field(guest, WORDS).fill(words);
    await button(guest, 'Next').click();
    await radio(guest, 'No').click();
}

export async function complain(guest: Page, words?: string) {
    await writeComplaint(guest, words);
    await button(guest, 'Submit').click();
}

/** As a phone held upright stores it: on its side, with a position. Upright, its top half is white. */
export async function sidewaysPhoto(width: number, height: number) {
    const white = { create: { width: width / 2, height, channels: 3, background: 'white' } } as const;
    const noise = { type: 'gaussian', mean: 60, sigma: 30 } as const;
    const buffer = await sharp({ create: { width, height, channels: 3, background: 'black', noise } })
        .composite([{ input: white, left: 0, top: 0 }])
        .withMetadata({ orientation: 6 })
        .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 0/1 0/1' } })
        .jpeg()
        .toBuffer();
    return { name: 'soup.jpg', mimeType: 'image/jpeg', buffer };
}

export async function attachPhoto(guest: Page, file: { name: string; mimeType: string; buffer: Buffer }) {
    const choosing = guest.waitForEvent('filechooser');
    await button(guest, 'Choose a photo').click();
    await (await choosing).setFiles(file);
}

export const moveTo = (guest: Page, { lat, lng }: Point, accuracy = 10) =>
    guest.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
