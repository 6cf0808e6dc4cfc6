import { expect } from '@playwright/test';
import axe from 'axe-core';

import { test, VISITORS } from '../support/tour';

test.describe.configure({ timeout: 300_000 });

const WINDOWS = { 'a small phone': { width: 360, height: 640 }, 'a desktop': { width: 1280, height: 800 } };

/** Runs in the page. Gives the controls that no scrolling uncovers, and the texts that run out of the window. */
function findUnusable() {
    const screen = document.querySelector('[role=dialog]') ?? document.body;
    const shown = (selector: string) =>
        [...screen.querySelectorAll<HTMLElement>(selector)].filter(
            (node) => node.offsetWidth > 1 && !node.closest('[inert], [aria-hidden=true], [aria-label=Map]')
        );
    const scrollsSideways = (node: Element | null): boolean =>
        node !== null && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));

    const cut = shown('[dir]').filter((node) => {
        const { left, right } = node.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !scrollsSideways(node);
    });
    const covered = shown(':is(button, input, textarea, [role=radio], [role=checkbox]):not(:disabled)').filter(
        (node) => {
            node.scrollIntoView({ block: 'center', inline: 'center' });
            const { x, y, width, height } = node.getBoundingClientRect();
            return !node.contains(document.elementFromPoint(x + width / 2, y + height / 2));
        }
    );
    return [...cut, ...covered].map((node) => node.ariaLabel ?? node.textContent);
}

for (const visitor of VISITORS) {
    for (const [window, size] of Object.entries(WINDOWS)) {
        test(`axe finds nothing serious on the ${visitor}'s screens, on ${window}`, ({ tour }) =>
            tour(visitor, {
                prepare: (page) => page.setViewportSize(size),
                async inspect(page, stop) {
                    await page.evaluate(axe.source);
                    const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
                    const serious = violations
                        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
                        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
                    expect.soft(serious, stop).toEqual([]);
                }
            }));
    }

    test(`the ${visitor}'s screens follow a text size of 200%, and stay usable on a small phone`, ({ tour }) =>
        tour(visitor, {
            async prepare(page) {
                await page.setViewportSize(WINDOWS['a small phone']);
                const browser = await page.context().newCDPSession(page);
                await browser.send('Page.enable');
                await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
            },
            async inspect(page, stop) {
                await expect.soft(page.getByRole('heading').first(), stop).toHaveCSS('font-size', /^(32|38.4|60)px/);
                await expect.poll(() => page.evaluate(findUnusable), stop).toEqual([]);
            }
        }));
}
