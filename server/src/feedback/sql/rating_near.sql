-- The consumer's rating of a place that is less than the gap away from a moment, on either side of it.
create function rating_near(consumer uuid, place uuid, moment timestamptz, gap interval)
returns setof feedback language sql stable as $$
    select * from feedback
    where consumer_id = consumer and place_id = place and rated_at > moment - gap and rated_at < moment + gap
    order by rated_at desc limit 1
$$;
