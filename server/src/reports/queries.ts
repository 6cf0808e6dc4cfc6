import { prepared } from '../database/queries';

import type { QuestionReport, Wording } from '@quietword/contract';

export interface Tally {
    count: number;
    scoreSum: number;
    recommendCount: number;
    complaintCount: number;
}

export interface QuestionTally extends Wording, Pick<QuestionReport, 'active' | 'latestTexts'> {
    /** How often each tallied answer was given. Null without any. */
    answers: Record<number, number> | null;
}

const LATEST_TEXTS = 5;

/** One row for each of the place's last local days, oldest first. */
export const readDayTallies = prepared<Tally & { date: string }, [placeId: string, days: number]>(`
    select date, coalesce(count, 0) as count, coalesce(tally.score_sum, 0) as score_sum,
        coalesce(tally.recommend_count, 0) as recommend_count, coalesce(complaint_count, 0) as complaint_count
    from places
    cross join generate_series(0, $2::integer - 1) as days_ago
    cross join lateral (select (now() at time zone time_zone)::date - days_ago as date) local
    left join place_days tally on place_id = $1 and day = date
    where id = $1
    order by date`);

/** The active questions, then retired ones with answers since that local day. */
export const readQuestionTallies = prepared<QuestionTally, [placeId: string, firstDay: string]>(`
    select questions.id, text, type, phrase_key, language, active, answers, (
        select coalesce(json_agg(json_build_object(
            'feedbackId', id, 'text', feedback.answers ->> questions.id::text, 'language', (
                select wording ->> 'answerLanguage' from jsonb_array_elements(asked) wording
                where wording ->> 'id' = questions.id::text
            )
        ) order by rated_at desc, id desc), '[]')
        from feedback where id = any (array(
            select feedback_id from text_answers
            where question_id = questions.id and rated_at >= $2::date::timestamp at time zone places.time_zone
            order by rated_at desc, feedback_id desc limit ${LATEST_TEXTS}
        ))
    ) as latest_texts
    from places
    join questions on place_id = places.id
    cross join lateral (
        select json_object_agg(answer, count) as answers from (
            select answer, sum(count) as count from question_days
            where question_id = questions.id and day >= $2::date and count > 0
            group by answer
        ) tallies
    ) period
    where places.id = $1 and (active or answers is not null)
    order by active desc, "order", questions.id`);
