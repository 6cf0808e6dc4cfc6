export default `
-- Reports read these tallies, so their cost follows the number of days and not the amount of feedback.
create table place_days (
    place_id uuid not null references places on delete cascade,
    day date not null,
    count integer not null,
    score_sum integer not null,
    recommend_count integer not null,
    complaint_count integer not null,
    primary key (place_id, day)
) with (fillfactor = 85);

-- An answer is 1 to 5 for stars, 1 or 0 for yes or no, and 0 for any text.
create table question_days (
    question_id uuid not null references questions on delete cascade,
    day date not null,
    answer smallint not null,
    count integer not null,
    primary key (question_id, day, answer)
) with (fillfactor = 85);

create table text_answers (
    question_id uuid not null references questions on delete cascade,
    rated_at timestamptz(3) not null,
    feedback_id uuid not null,
    primary key (question_id, rated_at, feedback_id)
);

create function tallied_answer(answer jsonb) returns smallint language sql immutable as $$
    select (case jsonb_typeof(answer) when 'number' then answer::integer when 'boolean' then answer::boolean::integer
        else 0 end)::smallint
$$;

-- Adds a feedback to its place's aggregates and tallies (step 1), or takes it out (step -1). Locks the place.
create function tally_feedback(item feedback, step integer) returns void language plpgsql as $$
declare
    local_day date;
begin
    update places set rating_count = rating_count + step, score_sum = score_sum + step * item.score,
        recommend_count = recommend_count + step * item.recommend::integer
    where id = item.place_id
    returning (item.rated_at at time zone time_zone)::date into local_day;

    insert into place_days as tally values (
        item.place_id, local_day, step, step * item.score, step * item.recommend::integer,
        step * (item.opinion_type = 'complaint')::integer
    )
    on conflict (place_id, day) do update set count = tally.count + excluded.count,
        score_sum = tally.score_sum + excluded.score_sum,
        recommend_count = tally.recommend_count + excluded.recommend_count,
        complaint_count = tally.complaint_count + excluded.complaint_count;

    if item.answers = '{}' then return; end if;

    insert into question_days as tally
    select key::uuid, local_day, tallied_answer(value), step from jsonb_each(item.answers)
    on conflict (question_id, day, answer) do update set count = tally.count + excluded.count;

    if step > 0 then
        insert into text_answers
        select key::uuid, item.rated_at, item.id from jsonb_each(item.answers) where jsonb_typeof(value) = 'string';
    else
        delete from text_answers
        where question_id = any (array(select jsonb_object_keys(item.answers)::uuid))
            and rated_at = item.rated_at and feedback_id = item.id;
    end if;
end $$;

-- Rebuilds a place's tallies from its feedback, as a change of time zone requires.
create function recount_days(place uuid) returns void language plpgsql as $$
declare
    zone text;
begin
    select time_zone into zone from places where id = place for no key update;
    delete from place_days where place_id = place;
    delete from question_days where question_id in (select id from questions where place_id = place);

    insert into place_days
    select place, (rated_at at time zone zone)::date, count(*), sum(score), count(*) filter (where recommend),
        count(*) filter (where opinion_type = 'complaint')
    from feedback where place_id = place group by 2;

    insert into question_days
    select key::uuid, day, answer, count from (
        select key, day, tallied_answer(value) as answer, count(*) from (
            select (rated_at at time zone zone)::date as day, answers from feedback where place_id = place offset 0
        ) rated, jsonb_each(answers) group by 1, 2, 3
    ) tallies;
end $$;

-- Rebuilds all that is derived from a place's feedback, as after rows were loaded in bulk.
create function recount_place(place uuid) returns void language plpgsql as $$
begin
    perform recount_days(place);

    insert into text_answers
    select key::uuid, rated_at, id
    from feedback, jsonb_each(answers) where place_id = place and jsonb_typeof(value) = 'string'
    on conflict do nothing;

    update places set (rating_count, score_sum, recommend_count) = (
        select coalesce(sum(count), 0), coalesce(sum(tally.score_sum), 0), coalesce(sum(tally.recommend_count), 0)
        from place_days tally where place_id = place
    ) where id = place;
end $$;
`;
