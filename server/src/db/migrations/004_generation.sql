-- What a certification's questions or glossary are being filled to, or how the last fill ended.
-- With the drafts and calls below it is the whole state of the work, so any instance can go on.
create table fills (
  cert_id text not null references certifications,
  kind text not null check (kind in ('questions', 'glossary')),
  state text not null default 'running'
    check (state in ('running', 'complete', 'exhausted', 'failed', 'over_budget')),
  target integer not null,
  -- What people are waiting for: [{ "needed", "sectionId"? }].
  awaited jsonb not null,
  for_guest boolean not null,
  -- Fruitless tries at each topic since it last gave a question, and at the whole fill.
  topic_misses jsonb not null default '{}',
  misses integer not null default 0,
  -- The weight of the calls that have failed in a row.
  strikes integer not null default 0,
  last_error text,
  -- Fills in a row that ended badly. Each doubles the rest before the next.
  setbacks integer not null default 0,
  rests_until timestamptz not null default now(),
  -- Short questions published since one was last kept for battles.
  short_run smallint not null default 0,
  served_at timestamptz not null default now(),
  primary key (cert_id, kind)
);
create index on fills (served_at) where state = 'running';

-- Calls under way on any instance. An instance renews its own, so a dead one's lapse.
create table model_calls (
  id uuid primary key,
  cert_id text not null,
  kind text not null,
  urgent boolean not null,
  -- The places that a writing call was asked to fill: [{ "sectionId", "topic" }].
  slots jsonb not null,
  renewed_at timestamptz not null default clock_timestamp(),
  foreign key (cert_id, kind) references fills
);

-- Questions that are written and not yet published.
create table drafts (
  id bigint generated always as identity primary key,
  cert_id text not null references certifications,
  section_id uuid not null references sections,
  topic text not null,
  item jsonb not null,
  key_group text not null,
  awaits text not null check (awaits in ('rewrite', 'solve', 'room')),
  -- Calls that were given it and said nothing usable about it.
  tries smallint not null default 0,
  call_id uuid references model_calls on delete set null,
  model text not null,
  prompt_version text not null,
  syllabus_version text
);
create index on drafts (cert_id, key_group);
create index on drafts (call_id);

create table rejections (
  id bigint generated always as identity primary key,
  cert_id text not null references certifications,
  kind text not null check (kind in ('questions', 'glossary')),
  -- The beginning of the stem or term.
  excerpt text not null,
  reason text not null,
  model text not null,
  prompt_version text not null,
  created_at timestamptz not null default now()
);
create index on rejections (cert_id, kind, reason);

-- By UTC day. A call is counted before it is made, so that the budget cannot be overdrawn.
create table model_usage (
  day date not null,
  cert_id text not null references certifications,
  task text not null check (task in ('write', 'rewrite', 'solve', 'define')),
  for_guest boolean not null,
  calls integer not null default 0,
  failures integer not null default 0,
  input_tokens bigint not null default 0,
  output_tokens bigint not null default 0,
  primary key (day, cert_id, task, for_guest)
);
create index on model_usage (cert_id);

-- Who set which empty bank filling in the last hour. A visitor is a keyed hash.
create table bank_starts (
  visitor bytea not null,
  cert_id text not null references certifications,
  started_at timestamptz not null default now(),
  primary key (visitor, cert_id)
);
create index on bank_starts (started_at);
