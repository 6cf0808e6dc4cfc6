create view feedback_views as
select feedback.*, places.name as place_name, places.logo_id as place_logo_id, users.display_name as consumer_name,
    coalesce(blocks.by_consumer, false) as blocked_by_consumer, coalesce(blocks.by_owner, false) as blocked_by_owner,
    (
        select json_agg(json_build_object(
            'id', id, 'offerId', offer_id, 'feedbackId', feedback_id, 'consumerId', consumer_id, 'placeId', place_id,
            'placeName', place_name, 'code', code, 'automatic', automatic, 'title', title, 'description', description,
            'kind', kind, 'value', value, 'currency', currency, 'issuedAt', iso_time(issued_at),
            'expiresAt', iso_time(expires_at), 'redeemedAt', iso_time(redeemed_at), 'expiredReason', expired_reason
        ) order by issued_at, id)
        from rewards where feedback_id = feedback.id
    ) as rewards
from feedback
join places on places.id = feedback.place_id
join users on users.id = feedback.consumer_id
left join blocks on blocks.consumer_id = feedback.consumer_id and blocks.place_id = feedback.place_id;
