-- Who answers for each place. A team acts for its owner, so it is shut out while the owner is suspended.
create view staff as
select id as place_id, owner_id as user_id, owner_id, true as is_owner from places
union all
select place_id, user_id, owner_id, false
from members join places on places.id = place_id join users owners on owners.id = owner_id
where not owners.suspended;
