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
