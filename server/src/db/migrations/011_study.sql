-- Every question put to Ask AI that has not failed. The answered ones on a question are its thread.
create table ai_exchanges (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  question_id uuid not null references questions,
  client_id uuid,
  state text not null default 'writing' check (state in ('writing', 'answered', 'interrupted')),
  -- These two are saved together, once the answer is whole.
  text text,
  answer text,
  asked_at timestamptz not null,
  -- The learner's local day, whose cap it counts against.
  asked_on date not null,
  -- Real time. An answer that is no longer renewed has died with its instance, and costs nothing.
  renewed_at timestamptz not null default now(),
  check ((state = 'answered') = (text is not null and answer is not null))
);
create index on ai_exchanges (user_id, asked_on);
create index on ai_exchanges (user_id, question_id, asked_at) where state = 'answered';

create table diagnoses (
  user_id uuid not null references users on delete cascade,
  cert_id text not null references certifications,
  section_accuracy jsonb not null,
  weakest_section_id uuid,
  suggestions jsonb not null,
  computed_at timestamptz not null,
  -- How often it was computed on its latest local day, which bounds the calls to the model.
  computed_on date not null,
  runs integer not null default 1,
  primary key (user_id, cert_id)
);

create table card_states (
  user_id uuid not null references users on delete cascade,
  term_id uuid not null references glossary_terms on delete cascade,
  known boolean not null,
  marked_at timestamptz not null,
  -- Its place on the review ladder, { "stage", "dueAt", "dueOn" }, or null outside the queue.
  step jsonb,
  primary key (user_id, term_id)
);
create index on card_states (term_id);
