-- Of two waiting jobs with one name and key, the one that is due sooner stays.
create function enqueue_job(job_name text, job_data jsonb, delay interval default '0', job_key text default null)
returns void language plpgsql as $$
begin
    insert into jobs (name, key, data, due_at) values (job_name, job_key, job_data, clock_timestamp() + delay)
    on conflict (name, key) where key is not null
    do update set data = excluded.data, due_at = excluded.due_at where excluded.due_at < jobs.due_at;
end $$;
