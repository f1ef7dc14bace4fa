-- Times in bigint columns are milliseconds on PostgreSQL's clock, which every instance follows.

create table instances (
  id text primary key,
  beat_at bigint not null,
  stopped boolean not null default false,
  -- The last stretch without heartbeats from which it came back.
  gap_from bigint,
  gap_until bigint
);

create type battle_kind as enum ('quick', 'ranked', 'friendly');

create table battles (
  id uuid primary key,
  cert_id text not null references certifications,
  kind battle_kind not null,
  first_player_id uuid references users on delete set null,
  second_player_id uuid references users on delete set null,
  question_ids uuid[] not null,
  started_at timestamptz not null,
  ended_at timestamptz,
  -- These two know the players only as first and second.
  final_state json,
  ratings json,
  check (first_player_id <> second_player_id)
);
create index on battles (first_player_id, started_at, id);
create index on battles (second_player_id, started_at, id);

-- Narrow, and with no index on what changes, so that an answer rewrites one row inside its page.
create table live_battles (
  id uuid primary key references battles,
  version integer not null,
  due_at bigint not null,
  state json not null
) with (fillfactor = 50);

-- An account's one seat. It waits in a queue until it has a battle, and goes once the player is
-- known to have received that battle's result.
create table battle_seats (
  user_id uuid primary key references users on delete cascade,
  cert_id text not null,
  kind battle_kind not null,
  rating integer not null,
  -- The one opponent whom a challenge or a rematch waits for.
  rival_id uuid references users on delete cascade,
  host text not null,
  ticket bigint not null,
  joined_at bigint not null,
  battle_id uuid
);
create index on battle_seats (cert_id, kind, joined_at) where battle_id is null;
create index on battle_seats (rival_id) where rival_id is not null;

create table challenges (
  code text primary key,
  creator_id uuid not null references users on delete cascade,
  cert_id text not null references certifications,
  expires_at timestamptz not null,
  unique (creator_id, cert_id)
);
