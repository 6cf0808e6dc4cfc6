-- Counts a place's feedback under the days of its present time zone, all at once.
create function recount_days(place uuid) returns void language sql as $$
    update feedback set day = (rated_at at time zone time_zone)::date from places
    where places.id = place and place_id = place and day <> (rated_at at time zone time_zone)::date
$$;
