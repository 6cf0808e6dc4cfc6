-- The side of a thread that a person is on, or null.
create function side_in(consumer uuid, owner uuid, place uuid, person uuid) returns text language plpgsql stable as $$
begin
    if person = consumer then return 'consumer'; end if;
    if person = owner then return 'business'; end if;
    return (select 'business' from staff where place_id = place and user_id = person limit 1);
end $$;
