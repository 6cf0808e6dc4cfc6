export default `
create table cities (
    id integer primary key,
    name text not null,
    search_name text collate "C" not null,
    country text not null,
    region text not null,
    population integer not null,
    lat double precision not null,
    lng double precision not null
);
create index cities_by_name on cities (search_name);
`;
