import { exportQuery, reportQuery, reportSchema } from '../schemas/reports';
import { BUSINESS_OR_OPERATOR, type Route } from './route';

export const reportRoutes = {
    getReport: {
        summary: 'Figures per day and per question',
        method: 'GET',
        path: '/reports',
        access: BUSINESS_OR_OPERATOR,
        query: reportQuery,
        reply: reportSchema
    },
    exportReport: {
        summary: 'Figures per day, as CSV',
        method: 'GET',
        path: '/reports/export.csv',
        access: BUSINESS_OR_OPERATOR,
        query: exportQuery,
        file: 'text/csv'
    }
} as const satisfies Record<string, Route>;
