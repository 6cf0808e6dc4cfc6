import type { Time } from './columns';

/** A day is the place's local day, as YYYY-MM-DD. A tally whose feedback was deleted stays, at zero. */
export interface ReportTables {
    placeDays: {
        placeId: string;
        day: string;
        count: number;
        scoreSum: number;
        recommendCount: number;
        complaintCount: number;
    };
    questionDays: { questionId: string; day: string; answer: number; count: number };
    textAnswers: { questionId: string; ratedAt: Time; feedbackId: string };
}
