-- Removes a feedback that the caller has locked. Unredeemed rewards go back into stock.
create function remove_feedback(item feedback) returns void language plpgsql as $$
begin
    perform tally_feedback(item, -1);
    with withdrawn as (delete from rewards where feedback_id = item.id and redeemed_at is null returning offer_id)
    update offers set stock = stock + (select count(*) from withdrawn where offer_id = offers.id)
    where id in (select offer_id from withdrawn);

    insert into deleted_feedback (id, client_id, place_id, owner_id, consumer_id, rated_at, reward_redeemed)
    values (
        item.id, item.client_id, item.place_id, item.owner_id, item.consumer_id, item.rated_at,
        exists (select from rewards where feedback_id = item.id)
    );
    delete from feedback where id = item.id;
end $$;
