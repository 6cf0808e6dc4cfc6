create view feedback_views as
select feedback.*, places.name as place_name, places.kind as place_kind, places.logo_id as place_logo_id,
    users.display_name as consumer_name, (user_of(taken_by)).display_name as taker_name,
    -- A suspended owner has no active place.
    case when places.status = 'active' then false else (user_of(places.owner_id)).suspended end as owner_suspended,
    case when lines = '[]' then lines else named_lines(lines) end as shown_lines,
    (select json_agg(reward_json(rewards) order by issued_at, id) from rewards where feedback_id = feedback.id) as rewards
from feedback
join places on places.id = feedback.place_id
join users on users.id = feedback.consumer_id;
