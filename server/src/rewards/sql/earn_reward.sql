-- Issues a rating's automatic reward, or writes on the rating why it is withheld. The caller holds the place's lock.
-- Accounts with an unconfirmed address share a number of rewards a day per place; null sets no bound.
-- It gives both back, so that a rating need not read them again.
create function earn_reward(
    item feedback, device uuid, new_code text, unconfirmed_per_day integer, out reward rewards, out withheld text
) language plpgsql as $$
declare
    visit record;
begin
    select offers as offer, earners, email is null as is_guest,
        not email_verified and unconfirmed_per_day is not null as is_rationed,
        exists (select from recent_earners(item.place_id, item.consumer_id, earners, item.rated_at)) as has_earned
    into visit
    from offers, users, earners_of(users.id, mailbox, device) earners
    where place_id = item.place_id and auto and active and (stock is null or stock > 0) and users.id = item.consumer_id;

    if not found then
        withheld := case when item.withheld_reward is not null then 'sold_out' end;
    elsif visit.has_earned then
        withheld := 'already_rewarded';
    elsif visit.is_guest then
        withheld := 'unconfirmed';
    elsif visit.is_rationed then
        select 'unconfirmed' into withheld from reward_earners
        where place_id = item.place_id and unconfirmed and rated_at > now() - interval '24 hours'
        having count(*) >= unconfirmed_per_day;
    end if;

    if withheld is null and visit.earners is not null then
        select * into reward from issue_reward((visit.offer).id, item, new_code, true, null);
        if found then
            insert into reward_earners (place_id, earner, consumer_id, rated_at, unconfirmed)
            select item.place_id, earner, item.consumer_id, item.rated_at, visit.is_rationed and earner = item.consumer_id
            from unnest(visit.earners) earner
            on conflict (place_id, earner) do update set consumer_id = excluded.consumer_id, rated_at = excluded.rated_at,
                unconfirmed = excluded.unconfirmed, withdrawn = false;
        else
            withheld := 'sold_out';
        end if;
    end if;

    if withheld is distinct from item.withheld_reward then
        update feedback set withheld_reward = withheld,
            claim_device_id = case when withheld = 'unconfirmed' then device end
        where id = item.id;
    end if;
end $$;
