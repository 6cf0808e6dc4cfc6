import type { Page } from '@playwright/test';

// Screens further down a stack stay in the page, hidden. Roles skip those by themselves, and text has to be told to.
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });

export const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** A list's row, by any of its words. */
export const row = (page: Page, words: string) => page.getByRole('button', { name: words });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export async function openThread(page: Page, tab: 'Inbox' | 'My Feedback', words: string) {
    await openTab(page, tab);
    await row(page, words).click();
}
