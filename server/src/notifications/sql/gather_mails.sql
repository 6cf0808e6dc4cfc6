-- Makes no more mails than are about to be sent: in a flood, the rest gather further threads while they wait.
create function gather_mails(most integer, threads_per_mail integer) returns integer language plpgsql as $$
declare
    made integer := 0;
    mails integer;
begin
    for turn in 1..20 * most loop
        mails := gather_mail(threads_per_mail);
        made := made + coalesce(mails, 0);
        exit when mails is null or made >= most;
    end loop;
    return made;
end $$;
