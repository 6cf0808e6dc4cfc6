export default `
alter table places add column client_id uuid;
create unique index places_by_client_id on places (owner_id, client_id) where client_id is not null;

alter table offers add column client_id uuid;
create unique index offers_by_client_id on offers (place_id, client_id) where client_id is not null;
`;
