export default `
-- What the operator's translator answered. A row goes with the thread, message, offer or reward that its text came from.
create table translations (
    -- A hash of where the text stands, the text and the target language.
    key text collate "C" primary key,
    feedback_id uuid references feedback on delete cascade,
    message_id uuid references messages on delete cascade,
    offer_id uuid references offers on delete cascade,
    reward_id uuid references rewards on delete cascade,
    text text not null,
    created_at timestamptz(3) not null default now()
);
create index translations_by_feedback on translations (feedback_id) where feedback_id is not null;
create index translations_by_message on translations (message_id) where message_id is not null;
create index translations_by_offer on translations (offer_id) where offer_id is not null;
create index translations_by_reward on translations (reward_id) where reward_id is not null;
create index translations_by_age on translations (created_at);
`;
