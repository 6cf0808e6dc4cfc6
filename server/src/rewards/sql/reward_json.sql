-- A reward as it travels with its feedback.
create function reward_json(reward rewards) returns json language plpgsql stable as $$
begin
    return json_build_object(
        'id', reward.id, 'offerId', reward.offer_id, 'feedbackId', reward.feedback_id, 'consumerId', reward.consumer_id,
        'placeId', reward.place_id, 'placeName', reward.place_name, 'code', reward.code, 'automatic', reward.automatic,
        'title', reward.title, 'description', reward.description, 'language', reward.language, 'kind', reward.kind,
        'value', reward.value, 'currency', reward.currency, 'issuedAt', iso_time(reward.issued_at),
        'expiresAt', iso_time(reward.expires_at), 'redeemedAt', iso_time(reward.redeemed_at),
        'expiredReason', reward.expired_reason, 'placeAddress', (select address from places where id = reward.place_id)
    );
end $$;
