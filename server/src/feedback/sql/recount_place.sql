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
