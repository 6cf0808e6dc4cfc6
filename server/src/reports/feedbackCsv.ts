import { setImmediate } from 'node:timers/promises';

import { type DecimalMark, type Feedback, isProblemPhrase, type Phrasebook, phraseText } from '@quietword/contract';

import { prepared } from '../database/queries';
import { LOWEST_ID } from '../http/paging';
import { type Cell, csvHeader, csvRows } from './csv';

import type { Db } from '../database/tables';
import type { Scope } from './scope';

type Exported = Pick<
    Feedback,
    | 'id'
    | 'createdAt'
    | 'placeName'
    | 'score'
    | 'opinionType'
    | 'recommend'
    | 'phraseKeys'
    | 'text'
    | 'language'
    | 'answers'
    | 'asked'
    | 'state'
    | 'handledAt'
> & {
    isCovered: boolean;
    time: string;
    spotKind: string | null;
    spotLabel: string | null;
    chatKeys: string[];
    replyMinutes: number | null;
};

const COLUMNS = [
    'time',
    'place',
    'spot',
    'score',
    'type',
    'recommend',
    'phrases',
    'text',
    'language',
    'answers',
    'minutes_to_first_reply',
    'outcome'
];
const SLICE = 200;

// It walks the owner's index by arrival, which is never before the rating. Each slice takes the same short time.
const readSlice = prepared<
    Exported,
    [ownerId: string, placeId: string | null, firstDay: string, afterTime: string, afterId: string]
>(`
    select slice.id, slice.created_at, is_covered, to_char(local_time, 'YYYY-MM-DD HH24:MI:SS') as time,
        places.name as place_name, spot_kind, spot_label, score, opinion_type, recommend, phrase_keys, slice.text,
        slice.language, answers, asked, state, handled_at,
        round(extract(epoch from first_reply_at - slice.created_at) / 60, 1)::float8 as reply_minutes,
        case when is_covered and message_count > 0 then (
            select coalesce(json_agg(distinct phrase_key), '[]') from messages
            where feedback_id = slice.id and side = 'consumer' and phrase_key is not null
        ) else '[]' end as chat_keys
    from (
        select * from feedback where owner_id = $1 and (created_at, id) > ($4::timestamptz, $5::uuid)
        order by created_at, id limit ${SLICE}
    ) slice
    join places on places.id = place_id
    cross join lateral (select rated_at at time zone time_zone as local_time) local
    cross join lateral (
        select ($2::uuid is null or place_id = $2) and local_time >= $3::date and not consumer_suspended as is_covered
    ) cover
    order by slice.created_at, slice.id`);

function yesOrNo(value: boolean): string {
    return value ? 'yes' : 'no';
}

function cellsOf(item: Exported, book: Phrasebook): Cell[] {
    const phrase = (key: string | null, stored: string): string => phraseText(book, 'en', key ?? '') ?? stored;
    const keys = new Set([...item.phraseKeys, ...item.chatKeys.filter(isProblemPhrase)]);
    const answers = item.asked.map(({ id, phraseKey, text }) => {
        const answer = item.answers[id];
        return `${phrase(phraseKey, text)} ${typeof answer === 'boolean' ? yesOrNo(answer) : answer}`;
    });
    return [
        item.time,
        item.placeName,
        item.spotKind && phrase(`spot.${item.spotKind}`, '').replace('{{label}}', () => item.spotLabel ?? ''),
        item.score,
        item.opinionType ?? 'call',
        item.recommend === null ? null : yesOrNo(item.recommend),
        [...keys].map((key) => phrase(key, key)).join(' | '),
        item.text,
        item.language,
        answers.join(' | '),
        item.replyMinutes,
        item.state !== 'resolved' && item.handledAt ? 'handled' : item.state
    ];
}

/** One row per rating or call, in order of arrival, read only as fast as it is downloaded. */
export async function* feedbackCsv(
    db: Db,
    { ownerId, place, firstDay }: Scope,
    book: Phrasebook,
    decimalMark: DecimalMark
): AsyncGenerator<string> {
    let header = csvHeader(COLUMNS, decimalMark);
    // No zone's day starts earlier.
    let after = { createdAt: `${firstDay}T00:00:00+15:00`, id: LOWEST_ID };
    for (;;) {
        const slice = await readSlice(db, ownerId, place?.id ?? null, firstDay, after.createdAt, after.id);
        const rows = slice.filter(({ isCovered }) => isCovered).map((item) => cellsOf(item, book));
        // The header waits for the first slice, so that a failure there is still an error's status.
        yield header + csvRows(rows, decimalMark);
        header = '';
        const last = slice[SLICE - 1];
        if (!last) return;
        after = last;
        // The embedded database answers without a turn of the event loop.
        await setImmediate();
    }
}
