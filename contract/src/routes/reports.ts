import {
    answersQuery,
    exportQuery,
    feedbackExportQuery,
    reportQuery,
    reportSchema,
    textAnswersSchema
} from '../schemas/reports';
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
    listAnswers: {
        summary: "A text question's answers, newest first",
        method: 'GET',
        path: '/reports/answers',
        access: BUSINESS_OR_OPERATOR,
        query: answersQuery,
        reply: textAnswersSchema
    },
    exportFeedback: {
        summary: 'One row per rating or call, as CSV',
        method: 'GET',
        path: '/reports/feedback.csv',
        access: BUSINESS_OR_OPERATOR,
        query: feedbackExportQuery,
        file: 'text/csv'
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
