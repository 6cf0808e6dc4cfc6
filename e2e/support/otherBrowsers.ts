import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { expect } from '@playwright/test';
import { execa } from 'execa';
import { launch } from 'puppeteer-core';
import { Builder, By } from 'selenium-webdriver';

import { freePort } from '../../server/tests/support/cluster';

// Playwright drives only its own builds of Firefox and WebKit. These are the system's.

export interface OtherBrowser {
    visit(url: string): Promise<unknown>;
    /** Runs statements in the page, and gives what they return. */
    run(script: string): Promise<any>;
    click(xpath: string): Promise<unknown>;
    type(xpath: string, text: string): Promise<unknown>;
    close(): Promise<unknown>;
}

export const onPath = (program: string) =>
    process.env.PATH?.split(delimiter)
        .map((folder) => join(folder, program))
        .find(existsSync);

async function firefox(): Promise<OtherBrowser> {
    const browser = await launch({ browser: 'firefox', executablePath: onPath('firefox-esr') });
    const page = await browser.newPage();
    return {
        visit: (url) => page.goto(url),
        run: (script) => page.evaluate(`(() => { ${script} })()`),
        click: (xpath) => page.click(`xpath/${xpath}`),
        type: (xpath, text) => page.type(`xpath/${xpath}`, text),
        close: () => browser.close()
    };
}

async function webKit(): Promise<OtherBrowser> {
    const port = await freePort();
    const env = { LANG: 'en_US.UTF-8', WEBKIT_DISABLE_COMPOSITING_MODE: '1' };
    // A group of its own, so that the display and the browser end with it.
    const service = execa('xvfb-run', ['-a', 'WebKitWebDriver', `--port=${port}`], {
        env,
        detached: true,
        reject: false,
        stdio: 'ignore'
    });
    const end = () => process.kill(-service.pid!);
    try {
        await expect(() => fetch(`http://127.0.0.1:${port}/status`)).toPass({ timeout: 60_000 });
        const driver = await new Builder()
            .usingServer(`http://127.0.0.1:${port}`)
            .withCapabilities({ browserName: 'MiniBrowser' })
            .build();
        return {
            visit: (url) => driver.get(url),
            run: (script) => driver.executeScript(script),
            click: (xpath) => driver.findElement(By.xpath(xpath)).click(),
            type: (xpath, text) => driver.findElement(By.xpath(xpath)).sendKeys(text),
            close: () => driver.quit().finally(end)
        };
    } catch (error) {
        end();
        throw error;
    }
}

export const OTHER_BROWSERS = {
    Firefox: { needs: ['firefox-esr'], start: firefox },
    WebKit: { needs: ['WebKitWebDriver', 'xvfb-run'], start: webKit }
};
