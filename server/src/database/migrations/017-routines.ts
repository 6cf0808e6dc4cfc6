// From here on, functions, views and triggers live in the features' `sql` folders: see ../routines.ts.
export default `
drop function mark_feedback_changed, forget_pending_mail, retally_outcome, move_outcomes cascade;
drop function submit_feedback, send_message, mark_read;
drop view feedback_views;
drop function nearby_places, issue_reward, tallied_answer, tally_feedback, recount_days, recount_place,
    lock_visits, rating_near, remove_feedback, tally_outcome, words_query, iso_time;

drop table if exists kysely_migration_lock;
create table routines (position integer primary key, hash text not null, drop_statement text);
`;
