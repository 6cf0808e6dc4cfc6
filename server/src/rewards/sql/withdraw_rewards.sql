-- For a feedback that is about to be deleted. Unredeemed rewards go back into stock, unless the owner has set it since.
-- A redeemed one stays on record, and a new rating within the day earns none.
create function withdraw_rewards(item feedback) returns void language plpgsql as $$
begin
    update offers set stock = stock + withdrawn.count
    from (
        select offer_id, stock_version, count(*) from rewards
        where feedback_id = item.id and redeemed_at is null group by 1, 2
    ) withdrawn
    where id = offer_id and offers.stock_version = withdrawn.stock_version and stock is not null;

    delete from rewards where feedback_id = item.id and redeemed_at is null;

    if exists (select from rewards where feedback_id = item.id) then
        insert into reward_earners (place_id, earner, consumer_id, rated_at)
        values (item.place_id, item.consumer_id, item.consumer_id, item.rated_at)
        on conflict (place_id, earner) do update
        set rated_at = greatest(reward_earners.rated_at, excluded.rated_at), withdrawn = false;
    elsif item.rated_at > now() - interval '2 days' then
        update reward_earners set withdrawn = true
        where place_id = item.place_id and consumer_id = item.consumer_id and rated_at = item.rated_at;
    end if;
end $$;
