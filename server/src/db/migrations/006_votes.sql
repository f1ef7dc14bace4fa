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
  cause text not null check (cause in ('votes', 'operator', 'syllabus')),
  removed_at timestamptz not null
);
create index on removals (removed_at, question_id);
