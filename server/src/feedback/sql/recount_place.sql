-- Rebuilds all that is tallied from a place's feedback, as after rows were loaded in bulk.
create function recount_place(place uuid) returns void language plpgsql as $$
declare
    owner uuid;
begin
    select owner_id into owner from places where id = place for no key update;
    delete from place_days where place_id = place;
    delete from problem_days where place_id = place;
    delete from question_days where question_id in (select id from questions where place_id = place);
    delete from text_answers where question_id in (select id from questions where place_id = place);

    insert into place_days
    select place, day, count(score), coalesce(sum(score), 0), count(*) filter (where recommend),
        count(*) filter (where opinion_type = 'complaint'), count(*) filter (where is_problem)
    from feedback where place_id = place and not consumer_suspended group by day;

    insert into problem_days
    select place, day, key, count(*) from feedback, unnest(problem_keys) key
    where place_id = place and not consumer_suspended group by day, key;

    insert into question_days
    select key::uuid, day, answer, count from (
        select key, day, tallied_answer(value) as answer, count(*) from feedback, jsonb_each(answers)
        where place_id = place and not consumer_suspended group by 1, 2, 3
    ) tallies;

    insert into text_answers
    select key::uuid, rated_at, id from feedback, jsonb_each(answers)
    where place_id = place and not consumer_suspended and jsonb_typeof(value) = 'string';

    update places set (rating_count, score_sum, recommend_count) = (
        select coalesce(sum(count), 0), coalesce(sum(tally.score_sum), 0), coalesce(sum(tally.recommend_count), 0)
        from place_days tally where place_id = place
    ) where id = place;

    with dropped as (delete from outcomes where owner_id = owner and scope_id = place returning *)
    update outcomes tally set count = tally.count - dropped.count,
        resolved_count = tally.resolved_count - dropped.resolved_count,
        settled_count = tally.settled_count - dropped.settled_count, wait_ms_sum = tally.wait_ms_sum - dropped.wait_ms_sum
    from dropped
    where (tally.owner_id, tally.scope_id, tally.day, tally.band) = (owner, owner, dropped.day, dropped.band);
    perform tally_outcome(feedback, 1) from feedback where place_id = place and is_problem;
end $$;
