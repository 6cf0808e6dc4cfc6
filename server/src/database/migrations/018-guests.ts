export default `
alter table users
    alter column email drop not null,
    add column is_guest boolean not null default false,
    add column language_chosen boolean not null default false,
    -- Wrong names given for this account, while its address is unconfirmed.
    add column name_guesses smallint not null default 0,
    -- The same for all addresses that reach one mailbox. It can be kept after the address is erased.
    add column mailbox text collate "C" generated always as (md5(
        case when email ~ '@(gmail|googlemail)\\.com$'
            then replace(substring(email from '^[^+@]*'), '.', '') || '@gmail.com'
            else regexp_replace(email, '\\+[^@]*@', '@') end
    )) stored;
create index users_guests on users (created_at) where is_guest;

-- Nobody knows when the sessions from before this began.
alter table sessions add column signed_in_at timestamptz(3) not null default 'epoch';
alter table sessions alter column signed_in_at set default now();

create index sign_in_links_by_email on sign_in_links (email);

-- A user's latest code. It stays after its use, so that a call whose reply was lost can be repeated.
create table email_codes (
    user_id uuid primary key references users on delete cascade,
    email text not null,
    code_hash text not null,
    guesses smallint not null default 0,
    expires_at timestamptz(3) not null
);
`;
