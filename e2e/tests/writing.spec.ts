import { expect } from '@playwright/test';

import { test } from '../support/fixtures';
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
