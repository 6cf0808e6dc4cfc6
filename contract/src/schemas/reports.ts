import * as z from 'zod';

import { failsAs } from '../errors';
import { reportPeriods } from '../limits';
import { idInput, numberInQuery } from './fields';
import { wordingSchema } from './places';

export const reportQuery = z.object({
    placeId: idInput,
    days: numberInQuery(z.int())
        .refine((days) => reportPeriods.some((period) => period === days), {
            ...failsAs('not_allowed'),
            message: `must be one of ${reportPeriods.join(', ')}`
        })
        .default(7)
});

export const exportQuery = reportQuery.extend({
    /** Where the comma is the decimal mark, spreadsheets expect semicolons between cells. */
    decimalMark: z.enum(['.', ',']).default('.')
});
export type DecimalMark = z.infer<typeof exportQuery>['decimalMark'];

/** Rates run from 0 to 1. Without feedback, all but the count are null. */
const figuresSchema = z.object({
    count: z.number(),
    average: z.number().nullable(),
    recommendRate: z.number().nullable(),
    complaintShare: z.number().nullable()
});
export type ReportFigures = z.infer<typeof figuresSchema>;

const questionReportSchema = wordingSchema.extend({
    active: z.boolean(),
    count: z.number(),
    average: z.number().nullable(),
    /** How many gave 1 to 5 stars. */
    starCounts: z.array(z.number()).nullable(),
    yesShare: z.number().nullable(),
    latestTexts: z.array(z.object({ feedbackId: z.string(), text: z.string(), language: z.string() }))
});
export type QuestionReport = z.infer<typeof questionReportSchema>;

export const reportSchema = z.object({
    /** The place's local days, as YYYY-MM-DD, oldest first and ending today. */
    days: z.array(figuresSchema.extend({ date: z.string() })),
    total: figuresSchema,
    /** The active questions, then retired ones that have answers in the period. */
    questions: z.array(questionReportSchema)
});
export type Report = z.infer<typeof reportSchema>;
