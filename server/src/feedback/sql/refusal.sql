-- What a function gives in place of a feedback: one of the API's error codes, and the feedback that is in the way.
create function refusal(code text, feedback_id uuid default null) returns json language sql stable as $$
    select json_build_object('refusal', code, 'id', feedback_id)
$$;
