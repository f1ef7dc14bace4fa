create table posts (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity unique,
  user_id uuid not null references users on delete cascade,
  client_id uuid,
  text text not null,
  likes integer not null default 0 check (likes >= 0),
  comments integer not null default 0 check (comments >= 0),
  hidden boolean not null default false,
  created_at timestamptz not null,
  unique (user_id, client_id)
);

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (post_id, user_id)
);
create index on post_likes (user_id);

create table comments (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  client_id uuid,
  text text not null,
  created_at timestamptz not null,
  unique (user_id, post_id, client_id)
);
create index on comments (post_id, position);

-- Triggers keep the counts, because they also see the rows that a deleted account takes with it.
create function count_on_post() returns trigger language plpgsql as $$
declare
  step integer := case tg_op when 'INSERT' then 1 else -1 end;
begin
  update posts
  set likes = likes + case tg_table_name when 'post_likes' then step else 0 end,
      comments = comments + case tg_table_name when 'comments' then step else 0 end
  where id = coalesce(new.post_id, old.post_id);
  return null;
end $$;
create trigger counted after insert or delete on post_likes
  for each row execute function count_on_post();
create trigger counted after insert or delete on comments
  for each row execute function count_on_post();

create table images (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- An upload waits for its post, and is served to nobody until then.
  kind text not null check (kind in ('upload', 'post', 'avatar')),
  post_id uuid unique references posts on delete cascade,
  jpeg bytea not null,
  aspect double precision not null,
  created_at timestamptz not null default now(),
  check ((kind = 'post') = (post_id is not null))
);
create index on images (user_id, kind);
create index on images (created_at) where kind = 'upload';

create table conversations (
  id uuid primary key default gen_random_uuid(),
  -- Null for a DM.
  cert_id text unique references certifications,
  last_position integer not null default 0
);

create sequence dm_activity;

create table dm_members (
  conversation_id uuid not null references conversations on delete cascade,
  user_id uuid not null references users on delete cascade,
  peer_id uuid references users on delete set null,
  -- Drawn from dm_activity with each message, to order the list. Null before the first.
  activity bigint,
  -- The peer's latest message, until it is read. It spares the unread total a look at every DM.
  unread_position integer,
  primary key (conversation_id, user_id),
  unique (peer_id, user_id)
);
create index on dm_members (user_id, activity);
create index on dm_members (user_id) where unread_position is not null;

-- A certification's group is everyone who has it as their target.
create view group_members as
  select conversations.id as conversation_id, users.id as user_id
  from users join conversations on conversations.cert_id = users.target_cert_id;

create view conversation_members as
  select conversation_id, user_id, peer_id from dm_members
  union all
  select conversation_id, user_id, null::uuid from group_members;

create table read_marks (
  user_id uuid not null references users on delete cascade,
  conversation_id uuid not null references conversations on delete cascade,
  position integer not null,
  primary key (user_id, conversation_id)
);
create index on read_marks (conversation_id);

create table messages (
  id uuid primary key default gen_random_uuid(),
  conversation_id uuid not null references conversations on delete cascade,
  position integer not null,
  sender_id uuid references users on delete set null,
  client_id uuid,
  text text not null,
  deleted boolean not null default false,
  created_at timestamptz not null,
  -- The transaction that sent or deleted it, by which each instance finds what it has yet to relay.
  changed_in xid8 not null default pg_current_xact_id(),
  unique (conversation_id, position),
  unique (sender_id, conversation_id, client_id),
  check (deleted = (text = '')),
  check (deleted or sender_id is not null)
);
create index on messages (changed_in);

create table reports (
  id bigint generated always as identity primary key,
  -- A report outlives its reporter, or a hidden post could drop out of the review queue.
  reporter_id uuid references users on delete set null,
  post_id uuid references posts on delete cascade,
  comment_id uuid references comments on delete cascade,
  message_id uuid references messages on delete cascade,
  target_id uuid not null generated always as (coalesce(post_id, comment_id, message_id)) stored,
  reason text not null check (reason in ('spam', 'abuse', 'exam_leak', 'other')),
  -- A dismissed report stays, so that the same person cannot raise it again.
  dismissed boolean not null default false,
  created_at timestamptz not null,
  unique (reporter_id, target_id),
  check (num_nonnulls(post_id, comment_id, message_id) = 1)
);
create index on reports (post_id) where post_id is not null;
create index on reports (comment_id) where comment_id is not null;
create index on reports (message_id) where message_id is not null;
create index on reports (id) where not dismissed;
create index on reports (target_id, id) where not dismissed;
