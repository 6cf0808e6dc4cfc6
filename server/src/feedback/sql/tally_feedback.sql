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
