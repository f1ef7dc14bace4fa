create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id text not null unique,
  -- Only ever an address that its owner has proved.
  email text unique check (email = lower(email)),
  role text not null default 'learner' check (role in ('learner', 'operator')),
  display_name text not null check (display_name <> ''),
  avatar_url text,
  plan text not null default 'free' check (plan in ('free', 'lite', 'standard')),
  plan_interval text check (plan_interval in ('month', 'year')),
  -- When the plan lapses to Free unless a renewal is confirmed.
  plan_ends_at timestamptz,
  trial_ends_at timestamptz,
  target_cert_id text references certifications,
  exam_date date,
  reminder_time text not null default '19:00' check (reminder_time ~ '^([01]\d|2[0-3]):[0-5]\d$'),
  timezone text not null default 'UTC',
  streak integer not null default 0 check (streak >= 0),
  last_study_date date,
  freeze_used_week text,
  created_at timestamptz not null default now()
);
create index on users (email) where role = 'operator';

create table social_identities (
  issuer text not null,
  subject text not null,
  user_id uuid not null references users on delete cascade,
  primary key (issuer, subject)
);
create index on social_identities (user_id);

-- Addresses and codes are kept as keyed hashes.
create table sign_in_codes (
  id bigint generated always as identity primary key,
  email_hash bytea not null,
  code_hash bytea not null,
  tries integer not null default 0,
  used boolean not null default false,
  created_at timestamptz not null default now()
);
create index on sign_in_codes (email_hash, id);

create table auth_tokens (
  hash bytea primary key,
  kind text not null check (kind in ('access', 'refresh')),
  user_id uuid not null references users on delete cascade,
  session_id uuid not null,
  -- How many refreshes lie between the sign-in and this token.
  generation integer not null,
  expires_at timestamptz not null
);
create index on auth_tokens (user_id, session_id);

create table blocks (
  user_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now(),
  primary key (user_id, blocked_id),
  check (user_id <> blocked_id)
);
create index on blocks (blocked_id);
