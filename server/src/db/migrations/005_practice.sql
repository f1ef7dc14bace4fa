create table practice_sessions (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  cert_id text not null references certifications,
  -- Set for Section Practice.
  section_id uuid references sections,
  question_ids uuid[] not null,
  drawn_offline boolean not null,
  started_at timestamptz not null,
  started_on date not null,
  finished_at timestamptz,
  -- Numbers the sets that the server starts. Two starts that read the same state claim the same
  -- number, so only one is saved, and the limits hold without a lock.
  turn integer,
  primary key (user_id, id),
  unique (user_id, turn)
);
create index on practice_sessions (user_id, cert_id, started_at) where finished_at is null;
create index on practice_sessions (user_id, started_on) where section_id is not null;

create table attempts (
  user_id uuid not null references users on delete cascade,
  -- Made on the device, so it is unique only within an account.
  id uuid not null,
  question_id uuid not null references questions,
  -- These two repeat the question's, so that accuracy is read from one index.
  cert_id text not null,
  section_id uuid not null,
  session_id uuid,
  guest_id uuid,
  -- The claim is kept beside the verdict, since an answer that syncs later can make it true.
  claimed_mode text not null,
  mode text not null
    check (mode in ('trial', 'practice', 'section', 'retry', 'review', 'daily', 'battle')),
  -- Null when a battle's question timed out.
  choice_index smallint check (choice_index between 0 and 3),
  correct boolean not null,
  ms integer not null,
  answered_at timestamptz not null,
  -- The learner's local day.
  answered_on date not null,
  primary key (user_id, id)
);
-- Finds one learner's answers to a question, and everyone's first answers without a sort.
create index on attempts (question_id, user_id, answered_at) include (choice_index, correct);
create index on attempts (user_id, mode, answered_at, id);
create index on attempts (user_id, cert_id, answered_at, id) include (section_id, correct);

create table review_items (
  user_id uuid not null references users on delete cascade,
  question_id uuid not null references questions,
  cert_id text not null,
  stage smallint not null check (stage between 0 and 5),
  due_at timestamptz not null,
  due_on date not null,
  primary key (user_id, question_id)
);
-- It holds every column, or the planner would fetch and sort a long backlog to give one page.
create index on review_items (user_id, due_on, question_id) include (cert_id, stage, due_at);

create table daily_questions (
  question_id uuid not null references questions,
  date date not null,
  cert_id text not null references certifications,
  -- A replaced question stays on record for the devices that already hold it.
  replaced boolean not null default false,
  primary key (question_id, date)
);
create unique index on daily_questions (cert_id, date) where not replaced;

-- The triggers below keep these three summaries of attempts, so that no read has to count them.

-- One bit for each slot, set once the learner has met that question.
create table seen_questions (
  user_id uuid not null references users on delete cascade,
  cert_id text not null,
  block integer not null,
  bits bit(1024) not null,
  primary key (user_id, cert_id, block)
);

create table study_days (
  user_id uuid not null references users on delete cascade,
  date date not null,
  -- The answers charged to the weekly allowance.
  practice_questions integer not null,
  primary key (user_id, date)
);

create table attempt_totals (
  user_id uuid not null references users on delete cascade,
  mode text not null,
  answered integer not null,
  correct integer not null,
  primary key (user_id, mode)
);

create function tally_attempts(tallied attempts[], sign integer) returns void
language plpgsql as $$
begin
  insert into study_days
  select user_id, answered_on, sign * count(*) filter (where mode in ('practice', 'section'))
  from unnest(tallied) group by 1, 2
  on conflict (user_id, date) do update
  set practice_questions = study_days.practice_questions + excluded.practice_questions;

  insert into attempt_totals
  select user_id, mode, sign * count(*), sign * count(*) filter (where correct)
  from unnest(tallied) group by 1, 2
  on conflict (user_id, mode) do update
  set answered = attempt_totals.answered + excluded.answered,
      correct = attempt_totals.correct + excluded.correct;
end $$;

create function note_new_attempts() returns trigger language plpgsql as $$
begin
  perform tally_attempts(array(select added::attempts from added), 1);

  insert into seen_questions
  select user_id, cert_id, slot / 1024, bit_or(B'1'::bit(1024) >> slot % 1024)
  from added, lateral (select slot from questions where id = added.question_id limit 1) question
  group by 1, 2, 3
  on conflict (user_id, cert_id, block) do update set bits = seen_questions.bits | excluded.bits;
  return null;
end $$;

create function note_changed_attempt() returns trigger language plpgsql as $$
begin
  perform tally_attempts(array[old], -1), tally_attempts(array[new], 1);
  return null;
end $$;

create trigger attempts_added after insert on attempts
referencing new table as added execute function note_new_attempts();

create trigger attempt_changed after update on attempts
for each row execute function note_changed_attempt();
