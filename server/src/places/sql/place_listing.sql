-- A Place as JSON, left open for the figures that every rating changes. Search joins these texts, because decoding
-- and encoding 50 rows in Node costs more than all the rest of a request.
create or replace function place_listing(
    id uuid, owner_id uuid, name text, kind text, address text, lat float8, lng float8, geohash text,
    starts_at timestamptz, ends_at timestamptz, opening_hours text, time_zone text, logo_id uuid
) returns text language sql immutable as $$
    select left(row_to_json(listing)::text, -1) from (
        select id, owner_id as "ownerId", name, kind, address, lat, lng, geohash,
            to_char(starts_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "startsAt",
            to_char(ends_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "endsAt",
            opening_hours as "openingHours", time_zone as "timeZone", 'active' as status,
            '/api/v1/photos/' || logo_id as "logoUrl"
    ) listing
$$;
