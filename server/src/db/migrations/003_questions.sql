create table questions (
  id uuid primary key default gen_random_uuid(),
  cert_id text not null references certifications,
  -- Its lasting number within the certification, counted from 0.
  slot integer not null,
  section_id uuid not null references sections,
  topic text not null,
  stem text not null check (stem <> ''),
  choices text[] not null check (cardinality(choices) = 4),
  correct_index smallint not null check (correct_index between 0 and 3),
  explanation text not null,
  why_wrong text[] not null check (cardinality(why_wrong) = 4),
  -- Quick enough to read in a battle.
  short boolean not null,
  -- Kept out of practice and offline caches, so that its key never reaches a device early.
  battle_only boolean not null default false,
  status text not null default 'active' check (status in ('active', 'removed')),
  good_votes integer not null default 0 check (good_votes >= 0),
  bad_votes integer not null default 0 check (bad_votes >= 0),
  -- Its key without case or spacing. Only questions that share one can repeat each other.
  key_group text not null default '',
  -- What a guesser who always picks the longest choice, or the shortest, gains by it.
  longest_points smallint not null default 0,
  shortest_points smallint not null default 0,
  model text not null,
  prompt_version text not null,
  syllabus_version text,
  created_at timestamptz not null default now(),
  unique (cert_id, slot)
);
create index on questions (cert_id, section_id);
create index on questions (cert_id, key_group);
create index on questions (cert_id, id) where status = 'removed';

create function assign_question_slot() returns trigger language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended('question slots ' || new.cert_id, 0));
  new.slot := coalesce(
    (select slot + 1 from questions where cert_id = new.cert_id order by slot desc limit 1), 0
  );
  return new;
end $$;

create trigger question_slot before insert on questions
for each row execute function assign_question_slot();

-- Each bank's size, and a version that moves whenever its questions come or go, so that an instance
-- can tell in one look whether what it remembers of the bank still holds.
create table banks (
  cert_id text primary key references certifications,
  version bigint not null default 1,
  active_count integer not null,
  practice_count integer not null,
  -- The most that it has held, which is what it grows back to after removals.
  peak_count integer not null default 0,
  longest_points integer not null default 0,
  shortest_points integer not null default 0
);

-- The same by topic, so that neither planning nor a report has to count questions.
create table bank_topics (
  cert_id text not null,
  section_id uuid not null,
  topic text not null,
  -- Removed questions too.
  published integer not null,
  active_count integer not null,
  practice_count integer not null,
  longest_points integer not null,
  shortest_points integer not null,
  primary key (cert_id, section_id, topic)
);

-- What one question adds to its topic, or with a sign of -1 takes from it.
create function share_of(q questions, sign integer) returns bank_topics
language sql immutable as $$
  select q.cert_id, q.section_id, q.topic, sign, active, active * (not q.battle_only)::integer,
         active * q.longest_points, active * q.shortest_points
  from (select sign * (q.status = 'active')::integer as active) weight
$$;

create function change_banks(shares bank_topics[]) returns void language plpgsql as $$
declare
  cert_ids text[] := array(select distinct cert_id from unnest(shares) order by 1);
begin
  -- Lock first, so that the sums below see what the last writer committed.
  insert into banks (cert_id, active_count, practice_count) select unnest(cert_ids), 0, 0
  on conflict (cert_id) do update set version = banks.version + 1;

  insert into bank_topics as kept
  select cert_id, section_id, topic, sum(published), sum(active_count), sum(practice_count),
         sum(longest_points), sum(shortest_points)
  from unnest(shares) group by 1, 2, 3
  on conflict (cert_id, section_id, topic) do update
  set published = kept.published + excluded.published,
      active_count = kept.active_count + excluded.active_count,
      practice_count = kept.practice_count + excluded.practice_count,
      longest_points = kept.longest_points + excluded.longest_points,
      shortest_points = kept.shortest_points + excluded.shortest_points;

  update banks set (active_count, practice_count, peak_count, longest_points, shortest_points) = (
    select sum(active_count), sum(practice_count), greatest(banks.peak_count, sum(active_count)),
           sum(longest_points), sum(shortest_points)
    from bank_topics where cert_id = banks.cert_id
  )
  where cert_id = any (cert_ids);
end $$;

create function note_new_questions() returns trigger language plpgsql as $$
begin
  perform change_banks(array(select share_of(added, 1) from added));
  return null;
end $$;

create function note_changed_questions() returns trigger language plpgsql as $$
begin
  perform change_banks(array_agg(share_of(earlier, -1)) || array_agg(share_of(later, 1)))
  from later join earlier using (id)
  where (later.status, later.battle_only, later.short, later.section_id, later.topic)
     <> (earlier.status, earlier.battle_only, earlier.short, earlier.section_id, earlier.topic)
  having count(*) > 0;
  return null;
end $$;

create trigger questions_added after insert on questions
referencing new table as added execute function note_new_questions();

create trigger questions_changed after update on questions
referencing old table as earlier new table as later execute function note_changed_questions();

create table glossary_terms (
  id uuid primary key default gen_random_uuid(),
  cert_id text not null references certifications,
  term text not null check (term <> ''),
  definition text not null check (definition <> ''),
  folded_term text not null,
  folded_definition text not null default '',
  unique (cert_id, folded_term)
);
