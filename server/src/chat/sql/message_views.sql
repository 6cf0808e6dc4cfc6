-- A guest has no name, and a deleted member's replies stay without theirs.
create view message_views as
select messages.*, nullif(display_name, '') as sender_name from messages left join users on users.id = sender_id;
