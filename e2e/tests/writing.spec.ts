import { expect } from '@playwright/test';

import { test, timeline } from '../support/chat';
import { button, field, openThread, text } from '../support/screens';
import { COMPLAINT } from '../support/seed';

test("Translate uses the device's translator, and the original is one tap away", async ({ seed, open }) => {
    const original = 'La sopa estaba fría.';
    const manager = await seed.manager();
    await seed.rating(await seed.consumer('es'), await seed.place(manager), { text: original });
    const inbox = await open(manager);
    await inbox.addInitScript(() => {
        const create = async ({ sourceLanguage, targetLanguage }) => ({
            translate: async (words: string) => `${sourceLanguage} to ${targetLanguage}: ${words.toUpperCase()}`,
            destroy() {}
        });
        Object.defineProperty(window, 'Translator', { value: { availability: async () => 'available', create } });
    });
    await inbox.reload();
    await openThread(inbox, 'Inbox', original);

    await inbox.getByRole('button', { name: /Translate$/ }).click();
    await expect(text(inbox, /^es to en: LA SOPA ESTABA FRÍA/)).toBeVisible();
    await expect(text(inbox, 'Translated from: Spanish')).toBeVisible();
    await inbox.getByRole('button', { name: /Show original/ }).click();
    await expect(text(inbox, /^es to en/)).toBeHidden();
});

test('the Enter that confirms a word in an input method sends nothing', async ({ seed, open }) => {
    const consumer = await seed.consumer();
    await seed.rating(consumer, await seed.place(await seed.manager()));
    const guest = await open(consumer);
    await openThread(guest, 'My Feedback', COMPLAINT);

    await field(guest, 'Message').fill('寿司');
    await field(guest, 'Message').dispatchEvent('keydown', { key: 'Enter', isComposing: true, bubbles: true });
    await expect(field(guest, 'Message')).toHaveValue('寿司');
    await field(guest, 'Message').press('Enter');
    await expect(text(guest, /^Sent$/)).toHaveCount(1);
    await expect(button(guest, 'Send')).toBeDisabled();
});

test('words that are too long for one message can go as several, and the composer shrinks again', async ({
    chat,
    seed,
    open
}) => {
    const words = 'The soup was cold, and so was the bread. '.repeat(50).trim();
    const guest = await open(chat.consumer);
    await openThread(guest, 'My Feedback', COMPLAINT);
    const height = async () => (await field(guest, 'Message').boundingBox())!.height;
    const oneLine = await height();

    await field(guest, 'Message').fill(words);
    await expect(button(guest, 'Send')).toBeDisabled();
    expect(await height()).toBeGreaterThan(2 * oneLine);
    await button(guest, 'Send as several messages').click();

    const sent = async () =>
        (await seed.list<{ text: string }>(chat.manager, `${chat.path}/messages`)).map(({ text }) => text);
    await expect.poll(async () => (await sent()).join('')).toBe(words);
    expect(await sent()).toHaveLength(3);
    expect(await height()).toBe(oneLine);
});

test('Arabic in the English app runs right to left, and a draft survives a restart', async ({ chat, say, open }) => {
    await say(chat.consumer, chat.feedback, 'الطعام بارد!');
    const inbox = await open(chat.manager);
    await openThread(inbox, 'Inbox', 'الطعام');
    await expect(timeline(inbox).getByText('الطعام بارد!')).toHaveCSS('direction', 'rtl');

    await field(inbox, 'Message').fill('We are so');
    await inbox.reload();
    await expect(field(inbox, 'Message')).toHaveValue('We are so');
});
