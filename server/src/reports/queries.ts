import { prepared } from '../database/queries';

import type { QuestionReport, Report, TextAnswer, Wording } from '@quietword/contract';

export interface Tally {
    count: number;
    scoreSum: number;
    recommendCount: number;
    complaintCount: number;
}

export interface QuestionTally extends Wording, Pick<QuestionReport, 'active'> {
    /** How often each tallied answer was given. Null without any. */
    answers: Record<number, number> | null;
}

type Period = [placeIds: string[], firstDay: string, lastDay: string];

/** One row for each local day, oldest first. */
export const readDayTallies = prepared<Tally & { date: string }, Period>(`
    select date, coalesce(sum(count), 0)::integer as count, coalesce(sum(score_sum), 0)::integer as score_sum,
        coalesce(sum(recommend_count), 0)::integer as recommend_count,
        coalesce(sum(complaint_count), 0)::integer as complaint_count
    from (select $2::date + later as date from generate_series(0, $3::date - $2::date) later) dates
    left join place_days on place_id = any ($1::uuid[]) and day = date
    group by date order by date`);

export const readProblems = prepared<Report['problems'][number], Period>(`
    select phrase_key, sum(count)::integer as count from problem_days
    where place_id = any ($1::uuid[]) and day between $2::date and $3::date
    group by phrase_key having sum(count) > 0
    order by 2 desc, 1 limit 200`);

/**
 * The active questions, then retired ones with answers since that local day. One that was removed and added again has
 * several rows with one wording, and the first of them stands for all.
 */
export const readQuestionTallies = prepared<QuestionTally, [placeId: string, firstDay: string]>(`
    select id, text, type, phrase_key, language, active, answers
    from (
        select distinct on (type, coalesce(phrase_key, text)) *,
            array_agg(id) over (partition by type, coalesce(phrase_key, text)) as alike
        from questions where place_id = $1
        order by type, coalesce(phrase_key, text), active desc, "order", id
    ) wordings
    cross join lateral (
        select json_object_agg(answer, count) as answers from (
            select answer, sum(count) as count from question_days
            where question_id = any (alike) and day >= $2::date and count > 0
            group by answer
        ) tallies
    ) period
    where active or answers is not null
    order by active desc, "order", id`);

/** The answers to a question and to those worded like it, newest first, from before a time and feedback. */
export const readTextAnswers = prepared<
    TextAnswer & { ratedAt: string },
    [placeId: string, questionId: string, firstDay: string, beforeTime: string, beforeId: string, most: number]
>(`
    select feedback_id, question_id, latest.rated_at, feedback.answers ->> question_id::text as text, (
        select wording ->> 'answerLanguage' from jsonb_array_elements(asked) wording
        where wording ->> 'id' = question_id::text
    ) as language
    from (
        select given.* from questions named
        join places on places.id = named.place_id
        join questions alike on alike.place_id = named.place_id and alike.type = named.type
            and coalesce(alike.phrase_key, alike.text) = coalesce(named.phrase_key, named.text)
        cross join lateral (
            select * from text_answers
            where question_id = alike.id and rated_at >= $3::date::timestamp at time zone places.time_zone
                and (rated_at, feedback_id) < ($4::timestamptz, $5::uuid)
            order by rated_at desc, feedback_id desc limit $6
        ) given
        where named.place_id = $1 and named.id = $2
        order by rated_at desc, feedback_id desc limit $6
    ) latest
    join feedback on feedback.id = feedback_id
    order by latest.rated_at desc, feedback_id desc`);
