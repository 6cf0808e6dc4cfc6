import {
    type Page,
    type QuestionReport,
    type Report,
    type ReportFigures,
    scores,
    type TextAnswer
} from '@quietword/contract';

import { cutPage, LOWEST_ID, readTimeCursor, ROWS_PER_PAGE, timeCursor } from '../http/paging';
import {
    type QuestionTally,
    readDayTallies,
    readProblems,
    readQuestionTallies,
    readTextAnswers,
    type Tally
} from './queries';

import type { Db } from '../database/tables';
import type { Scope } from './scope';

const YES = 1;
const LATEST_TEXTS = 5;
const NEWEST = { time: '9999-01-01T00:00:00Z', id: LOWEST_ID };

function sum(values: number[]): number {
    return values.reduce((total, value) => total + value, 0);
}

function per(amount: number, count: number): number | null {
    return count === 0 ? null : amount / count;
}

function figuresOf(tallies: Tally[]): ReportFigures {
    const total = (field: keyof Tally): number => sum(tallies.map((tally) => tally[field]));
    const count = total('count');
    return {
        count,
        average: per(total('scoreSum'), count),
        recommendRate: per(total('recommendCount'), count),
        complaintShare: per(total('complaintCount'), count)
    };
}

function questionReportOf({ answers, ...question }: QuestionTally, latestTexts: TextAnswer[]): QuestionReport {
    const gave = (answer: number): number => answers?.[answer] ?? 0;
    const count = sum(Object.values(answers ?? {}));
    const isStars = question.type === 'stars';
    return {
        ...question,
        latestTexts,
        count,
        average: isStars ? per(sum(scores.map((score) => score * gave(score))), count) : null,
        starCounts: isStars ? scores.map(gave) : null,
        yesShare: question.type === 'yesno' ? per(gave(YES), count) : null
    };
}

export async function readFigures(
    db: Db,
    { placeIds, firstDay, lastDay }: Scope
): Promise<Pick<Report, 'days' | 'total'>> {
    const tallies = await readDayTallies(db, placeIds, firstDay, lastDay);
    return { days: tallies.map((tally) => ({ date: tally.date, ...figuresOf([tally]) })), total: figuresOf(tallies) };
}

async function readQuestions(db: Db, placeId: string, firstDay: string): Promise<QuestionReport[]> {
    const reports = [];
    for (const tally of await readQuestionTallies(db, placeId, firstDay)) {
        const hasTexts = tally.type === 'text' && tally.answers !== null;
        const texts = hasTexts
            ? await readTextAnswers(db, placeId, tally.id, firstDay, NEWEST.time, NEWEST.id, LATEST_TEXTS)
            : [];
        reports.push(questionReportOf(tally, texts));
    }
    return reports;
}

export async function readReport(db: Db, scope: Scope): Promise<Report> {
    const { place, placeIds, firstDay, lastDay } = scope;
    return {
        ...(await readFigures(db, scope)),
        problems: await readProblems(db, placeIds, firstDay, lastDay),
        questions: place ? await readQuestions(db, place.id, firstDay) : []
    };
}

export async function readAnswers(
    db: Db,
    firstDay: string,
    { placeId, questionId, cursor }: { placeId: string; questionId: string; cursor?: string }
): Promise<Page<TextAnswer>> {
    const { time, id } = cursor ? readTimeCursor(cursor) : NEWEST;
    const rows = await readTextAnswers(db, placeId, questionId, firstDay, time, id, ROWS_PER_PAGE);
    return cutPage(rows, ({ ratedAt, feedbackId }) => timeCursor(ratedAt, feedbackId));
}
