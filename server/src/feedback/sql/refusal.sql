-- What a function gives in place of a feedback: one of the API's error codes, and what goes with it.
create function refusal(code text, feedback_id uuid default null, wait interval default null)
returns json language sql stable as $$
    select json_build_object('refusal', json_strip_nulls(json_build_object(
        'code', code, 'feedbackId', feedback_id, 'retryAfterSeconds', ceil(extract(epoch from wait))
    )))
$$;
