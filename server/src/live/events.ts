import { closeCodes, type Feedback, type Message, type ServerEventFrame, type Side, sides } from '@quietword/contract';

import { audienceOf } from '../access/audience';
import { type FeedbackRow, loadFeedback } from '../database/feedbackRows';
import { prepared } from '../database/queries';
import { Sockets } from './sockets';

import type { Db } from '../database/tables';
import type { Thread } from './changes';
import type { News, Peers } from './news';
import type { FastifyBaseLogger } from 'fastify';

/** Events for a thread's two sides, on whichever process they are. Call after the commit. None of them fails. */
export interface Live {
    sockets: Sockets;
    feedback: (event: 'feedback:new' | 'feedback:state', row: FeedbackRow) => void;
    message: (message: Message, row: FeedbackRow) => void;
    read: (row: FeedbackRow, upTo: string, readAt: string) => void;
    /** Sends `feedback:state` for what `touchFeedback` gave. */
    feedbackChanged: (threads: Thread[]) => Promise<void>;
    feedbackDeleted: (threads: Thread[]) => Promise<void>;
}

type ThreadNews = Extract<News, { thread: Thread }>;

// Past this, as when a busy place is renamed, both sides are told to catch up in pages.
const MOST_EVENTS_AT_ONCE = 100;

const loadMessages = prepared<Message, [ids: string[]]>('select * from message_views where id = any ($1)');

const channelsOf = (thread: Thread): string[] => sides.flatMap((side) => audienceOf(thread, side));
const threadOf = ({ id, consumerId, ownerId, placeId }: Thread): Thread => ({ id, consumerId, ownerId, placeId });

export function createLive(
    db: Db,
    peers: Peers,
    log: FastifyBaseLogger,
    show: (row: FeedbackRow, side: Side) => Feedback
): Live {
    const sockets = new Sockets();
    let lastDelivery = Promise.resolve();

    function frameOf(news: ThreadNews, side: Side, row?: FeedbackRow, message?: Message): ServerEventFrame | undefined {
        switch (news.kind) {
            case 'feedback:deleted':
                return { event: news.kind, data: { id: news.thread.id } };
            case 'message:read':
                return { event: news.kind, data: { feedbackId: news.thread.id, upTo: news.upTo, readAt: news.readAt } };
            case 'message:new':
                return message && { event: news.kind, data: message };
            default:
                return row && { event: news.kind, data: show(row, side) };
        }
    }

    function deliver(news: ThreadNews, row?: FeedbackRow, message?: Message): void {
        for (const side of sides) {
            const channels = audienceOf(news.thread, side).filter((channel) => sockets.has(channel));
            const frame = channels.length > 0 && frameOf(news, side, row, message);
            if (frame) sockets.send(channels, frame);
        }
    }

    function publish(news: ThreadNews, row: FeedbackRow, message?: Message): void {
        deliver(news, row, message);
        peers.tell(news);
    }

    async function loadAndDeliver(batch: ThreadNews[]): Promise<void> {
        const messageIds = batch.flatMap((news) => (news.kind === 'message:new' ? [news.messageId] : []));
        const feedbackIds = batch.map((news) => news.thread.id);
        const [rows, messages] = await Promise.all([
            loadFeedback(db, feedbackIds),
            messageIds.length > 0 ? loadMessages(db, messageIds) : []
        ]);
        for (const news of batch) {
            const row = rows.find(({ id }) => id === news.thread.id);
            deliver(
                news,
                row,
                messages.find(({ id }) => 'messageId' in news && id === news.messageId)
            );
        }
    }

    function receive(batch: News[]): Promise<void> {
        for (const news of batch) if (news.kind === 'catchUp') sockets.close(closeCodes.catchUp, [news.channel]);
        const awaited = batch.filter(
            (news): news is ThreadNews => 'thread' in news && channelsOf(news.thread).some((id) => sockets.has(id))
        );
        if (awaited.length === 0) return Promise.resolve();

        // One batch after another, so that events keep their order.
        lastDelivery = lastDelivery
            .then(() => loadAndDeliver(awaited))
            .catch((err: unknown) => {
                log.warn({ err }, 'Could not load live events');
                sockets.close(closeCodes.catchUp, new Set(awaited.flatMap((news) => channelsOf(news.thread))));
            });
        return lastDelivery;
    }

    function announce(kind: 'feedback:state' | 'feedback:deleted', threads: Thread[]): Promise<void> {
        const batch: News[] =
            threads.length > MOST_EVENTS_AT_ONCE
                ? [...new Set(threads.flatMap(channelsOf))].map((channel) => ({ kind: 'catchUp', channel }))
                : threads.map((thread) => ({ kind, thread: threadOf(thread) }));
        batch.forEach(peers.tell);
        return receive(batch);
    }

    peers.onNews(receive);
    peers.onGap(() => sockets.close(closeCodes.catchUp));

    return {
        sockets,
        feedback: (kind, row) => publish({ kind, thread: threadOf(row) }, row),
        message(message, row) {
            publish({ kind: 'message:new', thread: threadOf(row), messageId: message.id }, row, message);
            publish({ kind: 'feedback:state', thread: threadOf(row) }, row);
        },
        read(row, upTo, readAt) {
            publish({ kind: 'message:read', thread: threadOf(row), upTo, readAt }, row);
            publish({ kind: 'feedback:state', thread: threadOf(row) }, row);
        },
        feedbackChanged: (threads) => announce('feedback:state', threads),
        feedbackDeleted: (threads) => announce('feedback:deleted', threads)
    };
}
