import { randomUUID } from 'node:crypto';

import { type Channel, openChannel } from './channel';

import type { News, Peers } from './news';
import type { FastifyBaseLogger } from 'fastify';

const BATCH_MS = 5;
// A notification takes under 8,000 bytes, and the longest news is about 320.
const NEWS_PER_PAYLOAD = 20;
const HEARTBEAT_MS = 1000;
const BEATS_BEFORE_DEAD = 6;
const LONGEST_WAIT_MS = 1000;

interface Envelope {
    from: string;
    /** Makes each payload unique, since PostgreSQL folds equal ones. */
    number: number;
    news?: News[];
    /** `rejoin` follows a time in which the sender's news went nowhere: it had no connection, or knew of no peer. */
    presence?: 'join' | 'rejoin' | 'leave';
    asks?: string;
    answers?: string;
}

export async function joinPeers(url: string, log: FastifyBaseLogger): Promise<Peers> {
    const self = randomUUID();
    const silentBeats = new Map<string, number>();
    const questions = new Map<string, { unanswered: Set<string>; settle: () => void }>();
    const newsListeners: ((batch: News[]) => Promise<void>)[] = [];
    const gapListeners: (() => void)[] = [];
    const outgoing: News[] = [];
    let batchTimer: NodeJS.Timeout | undefined;
    let sent = 0;
    let listening = true;
    let hasWithheldNews = false;

    const gap = (): void => gapListeners.forEach((listener) => listener());

    /** Sends the waiting news, then the note. */
    function flush(note?: Partial<Envelope>): Promise<void> {
        clearTimeout(batchTimer);
        batchTimer = undefined;
        const parts: Partial<Envelope>[] = [];
        while (outgoing.length > 0) parts.push({ news: outgoing.splice(0, NEWS_PER_PAYLOAD) });
        if (note) parts.push(note);
        return channel.send(parts.map((part) => JSON.stringify({ from: self, number: sent++, ...part })));
    }

    async function receive({ from, news, presence, asks, answers }: Envelope): Promise<void> {
        if (from === self) return;
        if (presence === 'leave') silentBeats.delete(from);
        else silentBeats.set(from, 0);
        if (presence === 'rejoin') gap();
        if (hasWithheldNews && silentBeats.size > 0) {
            hasWithheldNews = false;
            void flush({ presence: 'rejoin' });
        }

        const question = questions.get(answers ?? '');
        if (question?.unanswered.delete(from) && question.unanswered.size === 0) question.settle();

        if (news) await Promise.all(newsListeners.map((listener) => listener(news)));
        if (asks || presence === 'join' || presence === 'rejoin') await flush({ answers: asks });
    }

    const channel: Channel = await openChannel(url, log, {
        onPayload: (payload) =>
            void Promise.resolve(payload)
                .then((text) => receive(JSON.parse(text) as Envelope))
                .catch((err: unknown) => log.warn({ err }, 'Could not read a notification')),
        onLost() {
            listening = false;
            gap();
        },
        onBack() {
            listening = true;
            gap();
            void flush({ presence: 'rejoin' });
        }
    });
    await flush({ presence: 'join' });

    // A peer that falls silent may have died between a commit and its news.
    const heartbeat = setInterval(() => {
        void flush({});
        for (const [peer, beats] of silentBeats) {
            if (beats < BEATS_BEFORE_DEAD) silentBeats.set(peer, beats + 1);
            else if (silentBeats.delete(peer)) gap();
        }
    }, HEARTBEAT_MS).unref();

    return {
        tell(news) {
            if (silentBeats.size === 0) return void (hasWithheldNews = true);
            outgoing.push(news);
            batchTimer ??= setTimeout(() => void flush(), BATCH_MS);
        },
        async tellAndWait(news) {
            const asks = randomUUID();
            const unanswered = new Set(silentBeats.keys());
            let timer: NodeJS.Timeout | undefined;
            const answered = new Promise<void>((settle) => {
                questions.set(asks, { unanswered, settle });
                timer = setTimeout(settle, LONGEST_WAIT_MS);
            });
            await flush({ news: [news], asks });
            if (unanswered.size > 0) await answered;
            clearTimeout(timer);
            questions.delete(asks);
        },
        onNews: (listener) => void newsListeners.push(listener),
        onGap: (listener) => void gapListeners.push(listener),
        isListening: () => listening,
        async leave() {
            clearInterval(heartbeat);
            await flush({ presence: 'leave' });
            await channel.close();
        }
    };
}
