-- Haversine, as the contract's distanceMetres, which the app needs offline. A property test holds the two together.
-- Adding a whole turn rounds away a difference like 1e-300, whose square would be an underflow error.
create function metres_between(lat1 float8, lng1 float8, lat2 float8, lng2 float8)
returns float8 language sql immutable as $$
    select 2 * 6371000 * asin(least(1, sqrt(
        sin(radians(lat2 - lat1 + 360 - 360) / 2) ^ 2
        + cos(radians(lat1 + 360)) * cos(radians(lat2 + 360)) * sin(radians(lng2 - lng1 + 360 - 360) / 2) ^ 2
    )))
$$;
