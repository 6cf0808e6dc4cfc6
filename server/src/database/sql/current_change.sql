create or replace function current_change() returns bigint language sql as 'select pg_current_xact_id()::text::bigint';
