import { expect, type Locator } from '@playwright/test';

import { test, timeline } from '../support/chat';
import { button, field, openTab, row } from '../support/screens';
import { COMPLAINT } from '../support/seed';

async function tabTo(target: Locator, key = 'Tab') {
    await target.waitFor();
    const hasFocus = () => target.evaluate((element) => element === document.activeElement);
    for (let presses = 0; presses < 25 && !(await hasFocus()); presses++) await target.page().keyboard.press(key);
    await expect(target).toBeFocused();
}

async function use(target: Locator, key?: string) {
    await tabTo(target, key);
    await target.page().keyboard.press('Enter');
}

test('a complaint is settled by keyboard alone, and a screen reader hears each step', async ({ chat, seed, open }) => {
    const [inbox, guest] = [await open(chat.manager, { wide: true }), await open(chat.consumer)];
    await use(inbox.getByRole('tab', { name: 'Inbox' }));
    await use(guest.getByRole('tab', { name: 'My Feedback' }));
    await use(row(guest, COMPLAINT), 'Shift+Tab');
    await expect(guest.getByRole('heading', { name: chat.place.name })).toBeFocused();

    await use(row(inbox, COMPLAINT));
    await expect(inbox.getByRole('heading', { name: 'Sample Guest' })).toBeFocused();
    await use(button(inbox, 'Someone is coming to you now.'));
    await expect(guest.getByRole('log')).toContainText(/New message: .?Someone is coming to you now/);
    await expect(timeline(inbox)).toContainText('Read');
    await inbox.keyboard.press('Tab');
    await expect(button(inbox, 'Is the problem solved?')).toBeFocused();

    await tabTo(field(guest, 'Message'));
    await guest.keyboard.type('Table 4');
    await use(button(guest, 'Send'));
    await expect(field(guest, 'Message')).toBeFocused();
    await expect(inbox.getByRole('log')).toContainText(/New message: .?Table 4/);
    await expect(timeline(inbox)).toContainText(/YouSomeone is coming.*Sample GuestTable 4/);

    // The guest's word brought other ready replies.
    await use(button(inbox, 'Is the problem solved?'));
    await use(button(guest, "Yes, it's solved."), 'Shift+Tab');
    await expect(inbox.getByRole('log')).toContainText(/marked .* as resolved/);

    await use(button(inbox, 'More replies'));
    await expect(button(inbox, 'Close')).toBeFocused();
    await inbox.keyboard.press('Escape');
    await expect(button(inbox, 'More replies')).toBeFocused();
    await use(button(guest, 'Back'), 'Shift+Tab');
    await expect(row(guest, 'Resolved')).toBeFocused();

    await seed.rating(await seed.consumer(), chat.place);
    await expect(inbox.getByRole('log')).toContainText(`${chat.place.name}: 2 stars You have new feedback.`);
});

test('the Tab key goes down a long Inbox in order, with a new item first, and Back returns to the same row', async ({
    seed,
    open
}) => {
    const [manager, consumer] = [await seed.manager(), await seed.consumer()];
    const rate = async (number: number) =>
        seed.rating(consumer, await seed.place(manager), { text: `Item ${number}.` });
    for (let number = 18; number > 0; number--) await rate(number);
    const inbox = await open(manager);
    await openTab(inbox, 'Inbox');
    await row(inbox, 'Item 1.').waitFor();
    await rate(0);
    await row(inbox, 'Item 0.').waitFor();

    await inbox.getByRole('checkbox', { name: 'Needs a reply' }).focus();
    for (let number = 0; number <= 18; number++) {
        await row(inbox, `Item ${number}.`).waitFor();
        await inbox.keyboard.press('Tab');
        await expect(row(inbox, `Item ${number}.`)).toBeFocused();
    }

    await inbox.keyboard.press('Enter');
    await use(button(inbox, 'Back'), 'Shift+Tab');
    await expect(row(inbox, 'Item 18.')).toBeFocused();
    await expect(row(inbox, 'Item 18.')).toBeInViewport();
});

for (const [language, ahead] of [
    ['en', 'ArrowRight'],
    ['ar', 'ArrowLeft']
]) {
    test(`arrow keys move through the stars and the tabs, in ${language}`, async ({ seed, open }) => {
        await seed.place(await seed.manager());
        const guest = await open(await seed.consumer(language));
        const stars = guest.getByRole('radiogroup').filter({ has: guest.getByRole('radio', { name: '5' }) });
        await stars.getByRole('radio').first().focus();
        await guest.keyboard.press(ahead);
        await expect(stars.getByRole('radio').nth(1)).toBeFocused();

        await guest.getByRole('tab').first().focus();
        await guest.keyboard.press('ArrowUp');
        await expect(guest.getByRole('tab').last()).toBeFocused();
        await guest.keyboard.press('Space');
        await expect(guest).toHaveURL(/\/settings$/);
    });
}

test('the Tab key stays out of a tab that was left', async ({ seed, open }) => {
    await seed.place(await seed.manager());
    const guest = await open(await seed.consumer());
    await expect(guest.getByRole('radio', { name: '2 stars' })).toBeVisible();
    await guest.getByRole('tab', { name: 'Wallet' }).click();

    for (let presses = 0; presses < 12; presses++) {
        await guest.keyboard.press('Tab');
        await expect(guest.locator('[aria-hidden=true] :focus')).toHaveCount(0);
    }
});
