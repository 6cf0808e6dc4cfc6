import { chromium } from '@playwright/test';
import { getChromePath } from 'chrome-launcher';

import { run } from './processes';

/** The browser that CHROME_PATH names, or an installed Chrome or Chromium, or else Playwright's own. */
export async function findBrowser(): Promise<string> {
    try {
        return process.env.CHROME_PATH || getChromePath();
    } catch {
        await run('playwright', ['install', '--no-shell', 'chromium']);
        return chromium.executablePath();
    }
}
