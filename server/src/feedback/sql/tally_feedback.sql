-- Adds a feedback to its place's aggregates and tallies (step 1), or takes it out (step -1). Locks the place.
-- A call counts only as a problem, and a suspended consumer's feedback not at all.
create function tally_feedback(item feedback, step integer) returns void language plpgsql as $$
declare
    ratings integer := case item.kind when 'rating' then step else 0 end;
    scores integer := step * coalesce(item.score, 0);
    recommends integer := case when item.recommend then step else 0 end;
    complaints integer := case item.opinion_type when 'complaint' then step else 0 end;
    problems integer := case when item.is_problem then step else 0 end;
begin
    if item.consumer_suspended then return; end if;

    update places set rating_count = rating_count + ratings, score_sum = score_sum + scores,
        recommend_count = recommend_count + recommends
    where id = item.place_id;
    if not found then return; end if;

    insert into place_days as tally values (item.place_id, item.day, ratings, scores, recommends, complaints, problems)
    on conflict (place_id, day) do update set count = tally.count + ratings, score_sum = tally.score_sum + scores,
        recommend_count = tally.recommend_count + recommends, complaint_count = tally.complaint_count + complaints,
        problem_count = tally.problem_count + problems;

    if item.problem_keys <> '{}' then
        insert into problem_days as tally select item.place_id, item.day, key, step from unnest(item.problem_keys) key
        on conflict (place_id, day, phrase_key) do update set count = tally.count + excluded.count;
    end if;

    if item.answers = '{}' then return; end if;

    insert into question_days as tally
    select key::uuid, item.day, tallied_answer(value), step from jsonb_each(item.answers)
    on conflict (question_id, day, answer) do update set count = tally.count + excluded.count;

    if not jsonb_path_exists(item.answers, '$.* ? (@.type() == "string")') then return; end if;
    if step > 0 then
        insert into text_answers
        select key::uuid, item.rated_at, item.id from jsonb_each(item.answers) where jsonb_typeof(value) = 'string';
    else
        delete from text_answers
        where question_id = any (array(select jsonb_object_keys(item.answers)::uuid))
            and rated_at = item.rated_at and feedback_id = item.id;
    end if;
end $$;
