-- Takes one from the stock and issues it. Gives no row when the offer is stopped, sold out or another place's.
-- An offer without a stock is only read, so ratings neither rewrite it nor queue for it.
create function issue_reward(offer uuid, thread feedback, new_code text, is_automatic boolean, client uuid)
returns setof rewards language plpgsql as $$
declare
    terms offers;
begin
    select * into terms from offers
    where id = offer and place_id = thread.place_id and active and (auto or not is_automatic);
    if terms.stock is not null then
        update offers set stock = stock - 1
        where id = offer and active and (auto or not is_automatic) and (stock is null or stock > 0)
        returning * into terms;
    end if;
    if not found then return; end if;

    return query
    insert into rewards (
        client_id, offer_id, feedback_id, consumer_id, place_id, place_name, code, automatic,
        title, description, language, kind, value, currency, stock_version, expires_at
    )
    values (
        client, offer, thread.id, thread.consumer_id, thread.place_id,
        (select name from places where id = thread.place_id), new_code, is_automatic, terms.title, terms.description,
        terms.language, terms.kind, terms.value, terms.currency, terms.stock_version,
        now() + terms.expiry_days * interval '24 hours'
    )
    returning *;
end $$;
