import { appPaths, type CardQuery } from '@quietword/contract';

import { languagesOf } from './languages';
import { previewCard, readCard } from './lookUp';
import { encodingFor, watchPages } from './page';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type { FastifyReply, FastifyRequest } from 'fastify';

// A whole festival can stand behind one address.
const PAGES_PER_ADDRESS: RateLimit = { name: 'card pages', most: 6000, windowMs: 60_000 };

/** A code that is typed off a card comes in any case, and a link may gain a slash. */
const ADDRESSES = [
    appPaths.place(':placeId'),
    appPaths.spot(':code'),
    appPaths.spot(':code').replace('/c/', '/C/')
].flatMap((path) => [path, `${path}/`]);

export function cardRoutes({ app, handle }: Api, { db, settings, limiter, publicUrl }: Services): void {
    handle('getCard', ({ query }) => readCard(db, query));
    handle('previewCard', ({ caller, query }) => previewCard(db, caller, query));

    if (!settings.WEB_DIR) return;
    const currentPages = watchPages(settings.WEB_DIR);

    async function sendPage(
        request: FastifyRequest<{ Params: CardQuery }>,
        reply: FastifyReply
    ): Promise<Buffer | void> {
        const pages = currentPages();
        if (!pages) return reply.callNotFound();
        limiter.take(PAGES_PER_ADDRESS, request.ip);

        const query = { ...request.params };
        const card = await readCard(db, query);
        const encoding = encodingFor(request.headers['accept-encoding']);
        const page = await pages.render({ query, card, ...languagesOf(request) }, encoding);
        reply
            .code(card.place ? 200 : 404)
            .type('text/html; charset=utf-8')
            .headers({
                // Not `no-store`, which would keep Back from restoring the page.
                'cache-control': 'private, no-cache',
                'content-security-policy': pages.policy(publicUrl()),
                'referrer-policy': 'no-referrer',
                vary: 'accept-encoding, accept-language, cookie',
                ...(encoding !== 'identity' && { 'content-encoding': encoding })
            });
        return page;
    }

    for (const address of ADDRESSES) app.get(address, sendPage);
}
