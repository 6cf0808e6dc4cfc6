-- Counts a call against its card, or else gives how long the card must rest. A card can be photographed and used from
-- anywhere, so it takes 20 calls an hour, and an area's, which a crowd shares, 120.
create function count_call(spot_code text) returns interval language plpgsql as $$
begin
    update spots set call_count = 0, calls_since = now()
    where code = spot_code and (calls_since is null or calls_since <= now() - interval '1 hour');
    update spots set call_count = call_count + 1
    where code = spot_code and call_count < case kind when 'area' then 120 else 20 end;
    if found then return null; end if;
    return (select calls_since + interval '1 hour' - now() from spots where code = spot_code);
end $$;
