import * as z from 'zod';

import { failsAs } from '../errors';
import { reportPeriods } from '../limits';
import { idInput, languageInput, numberInQuery, pageOf, pageQuery } from './fields';
import { wordingSchema } from './places';

export const reportQuery = z.object({
    /** Without it, all of the caller's own places together. */
    placeId: idInput.optional(),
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

export const feedbackExportQuery = exportQuery.extend({
    /** Of the phrases in it. The caller's own by default. */
    language: languageInput.optional()
});

export const answersQuery = reportQuery.extend({ ...pageQuery.shape, placeId: idInput, questionId: idInput });

const textAnswerSchema = z.object({
    feedbackId: z.string(),
    questionId: z.string(),
    text: z.string(),
    language: z.string()
});
export type TextAnswer = z.infer<typeof textAnswerSchema>;

export const textAnswersSchema = pageOf(textAnswerSchema);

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
    latestTexts: z.array(textAnswerSchema)
});
export type QuestionReport = z.infer<typeof questionReportSchema>;

export const reportSchema = z.object({
    /** The place's local days, as YYYY-MM-DD, oldest first and ending today. */
    days: z.array(figuresSchema.extend({ date: z.string() })),
    total: figuresSchema,
    /** In how many threads each problem phrase was sent, calls included, commonest first. */
    problems: z.array(z.object({ phraseKey: z.string(), count: z.number() })),
    /** A place's active questions, then retired ones with answers in the period. Those worded alike count as one. */
    questions: z.array(questionReportSchema)
});
export type Report = z.infer<typeof reportSchema>;
