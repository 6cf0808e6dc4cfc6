import { type QuestionReport, type Report, type ReportFigures, scores } from '@quietword/contract';

import { type QuestionTally, readDayTallies, readQuestionTallies, type Tally } from './queries';

import type { Db } from '../database/tables';

const YES = 1;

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

function questionReportOf({ answers, ...question }: QuestionTally): QuestionReport {
    const gave = (answer: number): number => answers?.[answer] ?? 0;
    const count = sum(Object.values(answers ?? {}));
    const isStars = question.type === 'stars';
    return {
        ...question,
        count,
        average: isStars ? per(sum(scores.map((score) => score * gave(score))), count) : null,
        starCounts: isStars ? scores.map(gave) : null,
        yesShare: question.type === 'yesno' ? per(gave(YES), count) : null
    };
}

export async function readFigures(db: Db, placeId: string, days: number): Promise<Omit<Report, 'questions'>> {
    const tallies = await readDayTallies(db, placeId, days);
    return { days: tallies.map((tally) => ({ date: tally.date, ...figuresOf([tally]) })), total: figuresOf(tallies) };
}

export async function readReport(db: Db, placeId: string, days: number): Promise<Report> {
    const figures = await readFigures(db, placeId, days);
    const [firstDay] = figures.days;
    const questions = firstDay ? await readQuestionTallies(db, placeId, firstDay.date) : [];
    return { ...figures, questions: questions.map(questionReportOf) };
}
