-- Names are looked up on reading, so that they change and go with their accounts.
create function named_lines(lines jsonb) returns jsonb language plpgsql stable as $$
begin
    return (
        select jsonb_agg(
            line - 'userId' || jsonb_build_object('name', (user_of((line ->> 'userId')::uuid)).display_name)
            order by position
        )
        from jsonb_array_elements(lines) with ordinality as stored (line, position)
    );
end $$;
