export default String.raw`
alter table places
    add column closed_at timestamptz(3),
    -- Rows from before this release get their search text renewed when the server starts.
    add column search_is_stale boolean not null default true,
    -- What anyone may know. One or two ratings would tell who gave which score.
    add column public_rating_count integer generated always as (case when rating_count >= 3 then rating_count end) stored;
alter table places alter column search_is_stale set default false;
create index places_with_stale_search on places (id) where search_is_stale;

drop index places_nearby;
create index places_nearby on places (geohash, lat, lng) where status = 'active' and closed_at is null;

-- A search for a name passes over the other places of a town without reading their rows.
create index places_by_letter_pairs on places using gist (
    point(lng, lat),
    array_to_tsvector(array_remove(string_to_array(
        regexp_replace(search_text, '..', '\& ', 'g') || ' ' || regexp_replace(substr(search_text, 2), '..', '\& ', 'g'), ' '
    ), ''))
) where status = 'active' and closed_at is null;
-- Sampling the expression would hold up the embedded database at every analysis.
alter index places_by_letter_pairs alter column 2 set statistics 0;
`;
