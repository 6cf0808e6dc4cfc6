create function forget_pending_mail() returns trigger language plpgsql as $$
begin
    delete from pending_mail where feedback_id = old.id and (tg_op = 'DELETE' or not reminder and case recipient_id
        when new.consumer_id then not new.unread_by_consumer else not new.unread_by_owner end);
    return null;
end $$;

create trigger forget_mail_when_read after update on feedback for each row
    when (old.unread_by_owner > new.unread_by_owner or old.unread_by_consumer > new.unread_by_consumer)
    execute function forget_pending_mail();

create trigger forget_mail_when_deleted after delete on feedback for each row execute function forget_pending_mail();
