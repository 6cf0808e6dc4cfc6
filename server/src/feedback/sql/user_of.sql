-- For what a view seldom needs: unlike a join or a subquery, it costs nothing unless it is called.
create function user_of(person uuid) returns users language plpgsql stable strict as $$
begin
    return (select users from users where id = person);
end $$;
