import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import { expect, type Page, type WebSocketRoute } from '@playwright/test';
import { WebSocket } from 'undici';

import { test as base } from './fixtures';
import { field } from './screens';

import type { Feedback, Place, Session } from '@quietword/contract';

interface Fixtures {
    /** A guest's complaint that no one has opened. */
    chat: { manager: Session; consumer: Session; place: Place; feedback: Feedback; path: string };
    /** Sends messages from outside the browser. */
    say: (sender: Session, feedback: Feedback, ...texts: string[]) => Promise<void>;
}

export const test = base.extend<Fixtures>({
    async chat({ seed }, use) {
        const [manager, consumer] = await Promise.all([seed.manager(), seed.consumer()]);
        const place = await seed.place(manager);
        const { feedback } = await seed.rating(consumer, place);
        await use({ manager, consumer, place, feedback, path: `/feedback/${feedback.id}` });
    },
    say: ({ server }, use) =>
        use(async ({ sessionToken }, { id: feedbackId }, ...texts) => {
            const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/v1/socket`);
            const frames = on(socket, 'message');
            await once(socket, 'open');
            socket.send(JSON.stringify({ event: 'auth', data: { token: sessionToken } }));
            for (const [ref, text] of texts.entries()) {
                const data = { feedbackId, clientId: randomUUID(), text };
                socket.send(JSON.stringify({ event: 'message:send', data, ref }));
            }
            for await (const [{ data }] of frames) {
                const { event, ref } = JSON.parse(data);
                expect(event, data).not.toBe('error');
                if (ref === texts.length - 1) break;
            }
            socket.close();
        })
});

/** The open thread's rating and messages. */
export const timeline = (page: Page) => page.getByRole('region', { name: 'Conversation' });

export async function write(page: Page, words: string) {
    await field(page, 'Message').fill(words);
    await field(page, 'Message').press('Enter');
}

/** Stands between a tab and the server, from its next load. `silent` keeps every connection open and unanswered. */
export async function tapLine(page: Page) {
    let state: 'up' | 'down' | 'silent' = 'up';
    const sockets: WebSocketRoute[] = [];
    const held: (() => unknown)[] = [];
    const pass = (deliver: () => unknown) => void (state === 'silent' ? held.push(deliver) : deliver());

    await page.route('**/api/**', (route) => (state === 'down' ? route.abort() : pass(() => route.fallback())));
    await page.routeWebSocket('**/api/**', (socket) => {
        if (state === 'down') return socket.close();
        const server = socket.connectToServer();
        socket.onMessage((frame) => pass(() => server.send(frame)));
        server.onMessage((frame) => pass(() => socket.send(frame)));
        sockets.push(socket);
    });

    return async (next: typeof state) => {
        state = next;
        if (state === 'down') await Promise.all(sockets.splice(0).map((socket) => socket.close()));
        if (state === 'up') held.splice(0).forEach((deliver) => deliver());
    };
}

/** A headless browser shows every tab and no notification, so both are played. Takes effect from the next load. */
export async function playDesktop(page: Page) {
    await page.addInitScript(() => {
        const desktop = Object.assign(window, { isHidden: false, notices: [] as object[], chimes: 0 });
        Object.defineProperties(document, {
            hidden: { get: () => desktop.isHidden },
            visibilityState: { get: () => (desktop.isHidden ? 'hidden' : 'visible') }
        });
        OscillatorNode.prototype.start = () => void desktop.chimes++;
        OscillatorNode.prototype.stop = () => undefined;
        desktop.Notification = class {
            static permission = sessionStorage.permission ?? 'default';
            static requestPermission = async () => (this.permission = sessionStorage.permission = 'granted');
            constructor(title: string, options: object) {
                desktop.notices.push(Object.assign(this, { title }, options));
            }
            close() {}
        } as any;
    });
    return {
        hide: (isHidden: boolean) =>
            page.evaluate(`isHidden = ${isHidden}; document.dispatchEvent(new Event('visibilitychange'))`),
        notices: () => page.evaluate('notices.map(({ title, body }) => `${title}: ${body}`)'),
        chimes: () => page.evaluate('chimes'),
        clickLastNotice: () => page.evaluate('notices.at(-1).onclick()')
    };
}
