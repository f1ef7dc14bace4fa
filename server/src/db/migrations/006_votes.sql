create table votes (
  user_id uuid not null references users on delete cascade,
  question_id uuid not null references questions,
  value text not null check (value in ('good', 'bad')),
  reason text check (reason in ('wrong_key', 'unclear', 'outdated', 'off_syllabus')),
  -- An operator has restored the question since, so the vote stays the learner's but is not tallied.
  overruled boolean not null default false,
  primary key (user_id, question_id),
  check (value = 'bad' or reason is null)
);
create index on votes (question_id);
create index on votes (user_id, question_id) where value = 'bad';
create index on questions (bad_votes) where bad_votes > 0 and status = 'active';

-- Triggers keep the tallies, so that they also follow the votes that go with a deleted account.
create function tally_vote() returns trigger language plpgsql as $$
declare
  was text := case when not old.overruled then old.value else '' end;
  becomes text := case when not new.overruled then new.value else '' end;
begin
  update questions
  set good_votes = good_votes + (becomes = 'good')::int - (was = 'good')::int,
      bad_votes = bad_votes + (becomes = 'bad')::int - (was = 'bad')::int
  where id = new.question_id and becomes <> was;
  return null;
end $$;

create function untally_votes() returns trigger language plpgsql as $$
declare
  vote votes;
begin
  -- Whatever changes several questions takes them in order of id, so that no two deadlock.
  for vote in select * from gone where not overruled order by question_id loop
    update questions
    set good_votes = good_votes - (vote.value = 'good')::int,
        bad_votes = bad_votes - (vote.value = 'bad')::int
    where id = vote.question_id;
  end loop;
  return null;
end $$;

create trigger vote_cast after insert or update on votes
for each row execute function tally_vote();

create trigger votes_gone after delete on votes
referencing old table as gone execute function untally_votes();

-- Why each removed question was removed.
create table removals (
  question_id uuid primary key references questions,
  cert_id text not null,
  cause text not null check (cause in ('votes', 'operator', 'syllabus')),
  removed_at timestamptz not null
);
create index on removals (removed_at, question_id);
create index on removals (cert_id, removed_at, question_id);

-- How many learners first gave each choice. Later answers only repeat the key that they were shown.
create view first_answers as
  select question_id, choice_index, correct, count(*) as learners
  from (
    select distinct on (question_id, user_id) question_id, choice_index, correct from attempts
    order by question_id, user_id, answered_at
  ) firsts
  where choice_index is not null
  group by 1, 2, 3;

-- Questions to which most learners first gave one wrong choice, when they were last counted.
create table suspect_keys (
  question_id uuid primary key references questions,
  cert_id text not null,
  choice_index smallint not null,
  favoured_by integer not null,
  learners integer not null,
  majority integer not null generated always as (favoured_by * 2 - learners) stored
);
create index on suspect_keys (majority desc, question_id);
create index on suspect_keys (cert_id, majority desc, question_id);

-- A running tally would make everyone who answers one question queue for its row. An answer only
-- leaves a note here, which takes no lock, and its question is counted again later.
create table uncounted_answers (question_id uuid not null);

create function note_uncounted_answers() returns trigger language plpgsql as $$
begin
  insert into uncounted_answers select distinct question_id from changed;
  return null;
end $$;

create trigger answers_given after insert on attempts
referencing new table as changed execute function note_uncounted_answers();

create trigger answers_gone after delete on attempts
referencing old table as changed execute function note_uncounted_answers();

-- Counts up to `most` questions again, and says whether others may still wait.
create function recount_suspect_keys(most integer) returns boolean language plpgsql as $$
declare
  ids uuid[];
begin
  perform pg_advisory_xact_lock(hashtextextended('suspect keys', 0));
  ids := array(select question_id from uncounted_answers limit most);
  if ids = '{}' then return false; end if;

  -- The notes go first, so an answer that the count misses still has its own.
  delete from uncounted_answers where question_id in (select unnest(ids));
  delete from suspect_keys where question_id = any (ids);
  insert into suspect_keys (question_id, cert_id, choice_index, favoured_by, learners)
  select question_id, (select cert_id from questions where id = question_id), choice_index,
         learners, everyone
  from (select *, sum(learners) over (partition by question_id) as everyone
        from first_answers where question_id = any (ids)) counted
  where not correct and learners * 2 > everyone;
  return cardinality(ids) = most;
end $$;
