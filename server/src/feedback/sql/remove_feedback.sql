-- Removes a feedback that the caller has locked, as its author does: its unredeemed rewards are withdrawn.
create function remove_feedback(item feedback) returns void language plpgsql as $$
begin
    perform from places where id = item.place_id for no key update;
    perform withdraw_rewards(item), bury_feedback(array[item.id]);
end $$;
