create function tallied_answer(answer jsonb) returns smallint language sql immutable as $$
    select (case jsonb_typeof(answer) when 'number' then answer::integer when 'boolean' then answer::boolean::integer
        else 0 end)::smallint
$$;
