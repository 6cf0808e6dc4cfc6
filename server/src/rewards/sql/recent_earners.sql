-- The earners who had the place's reward within a day before the moment, or since.
-- A withdrawn reward can be earned again, but only by the account that gave it up.
create function recent_earners(place uuid, consumer uuid, earners uuid[], moment timestamptz)
returns setof reward_earners language sql stable as $$
    select * from reward_earners
    where place_id = place and earner = any (earners) and rated_at > moment - interval '24 hours'
        and not (withdrawn and consumer_id = consumer)
$$;
