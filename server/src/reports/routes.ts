import { Readable } from 'node:stream';

import { MINUTE_MS } from '@quietword/contract';
import { loadPhrasebook } from '@quietword/contract/phrasebook';

import { reportCsv } from './csv';
import { feedbackCsv } from './feedbackCsv';
import { readAnswers, readFigures, readReport } from './report';
import { scopeOf } from './scope';

import type { Api } from '../http/api';
import type { RateLimit } from '../http/rateLimits';
import type { Services } from '../services';
import type { FastifyReply } from 'fastify';

const FEEDBACK_EXPORTS: RateLimit = { name: 'feedback exports', most: 20, windowMs: MINUTE_MS };

function asDownload(reply: FastifyReply, name: string): void {
    reply.type('text/csv; charset=utf-8').header('content-disposition', `attachment; filename="quietword-${name}.csv"`);
}

export function reportRoutes({ handle }: Api, { db, limiter }: Services): void {
    handle('getReport', async ({ caller, query }) => readReport(db, await scopeOf(db, caller, query)));

    handle('listAnswers', async ({ caller, query }) =>
        readAnswers(db, (await scopeOf(db, caller, query)).firstDay, query)
    );

    handle('exportReport', async ({ caller, query, reply }) => {
        const scope = await scopeOf(db, caller, query);
        const { days } = await readFigures(db, scope);
        asDownload(reply, `${scope.lastDay}-${query.days}-days`);
        return reportCsv(scope.place?.name ?? null, days, query.decimalMark);
    });

    handle('exportFeedback', async ({ caller, query, reply }) => {
        await limiter.take(FEEDBACK_EXPORTS, caller.id);
        const scope = await scopeOf(db, caller, query);
        const book = await loadPhrasebook(query.language ?? caller.language);
        asDownload(reply, `feedback-${scope.lastDay}-${query.days}-days`);
        return Readable.from(feedbackCsv(db, scope, book, query.decimalMark), { objectMode: false });
    });
}
