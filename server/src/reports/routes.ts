import { managedPlace } from '../access/places';
import { reportCsv } from './csv';
import { readFigures, readReport } from './report';

import type { Api } from '../http/api';
import type { Services } from '../services';

export function reportRoutes({ handle }: Api, { db }: Services): void {
    handle('getReport', async ({ caller, query }) => {
        const place = await managedPlace(db, caller, query.placeId);
        return readReport(db, place.id, query.days);
    });

    handle('exportReport', async ({ caller, query, reply }) => {
        const place = await managedPlace(db, caller, query.placeId);
        const { days } = await readFigures(db, place.id, query.days);
        reply.type('text/csv; charset=utf-8');
        reply.header(
            'content-disposition',
            `attachment; filename="quietword-${days.at(-1)?.date}-${query.days}-days.csv"`
        );
        return reportCsv(place.name, days, query.decimalMark);
    });
}
