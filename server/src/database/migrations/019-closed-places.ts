export default `
alter table places
    add column closed_at timestamptz(3),
    -- What anyone may know. One or two ratings would tell who gave which score.
    add column public_rating_count integer generated always as (case when rating_count >= 3 then rating_count end) stored;

drop index places_nearby;
create index places_nearby on places (geohash, lat, lng) where status = 'active' and closed_at is null;
`;
