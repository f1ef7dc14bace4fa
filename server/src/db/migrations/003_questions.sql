create table questions (
  id uuid primary key default gen_random_uuid(),
  cert_id text not null references certifications,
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
  created_at timestamptz not null default now()
);
create index on questions (cert_id, section_id);
create index on questions (cert_id, key_group);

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

create function recount_banks(cert_ids text[]) returns void language sql as $$
  -- Lock first, so that the count below sees what the last writer committed.
  insert into banks (cert_id, active_count, practice_count)
  select distinct unnest(cert_ids), 0, 0 order by 1
  on conflict (cert_id) do update set version = banks.version + 1;

  update banks set (active_count, practice_count, peak_count, longest_points, shortest_points) = (
    select count(*), count(*) filter (where not battle_only), greatest(banks.peak_count, count(*)),
           coalesce(sum(longest_points), 0), coalesce(sum(shortest_points), 0)
    from questions where cert_id = banks.cert_id and status = 'active'
  )
  where cert_id = any (cert_ids);
$$;

create function note_new_questions() returns trigger language plpgsql as $$
begin
  perform recount_banks(array(select distinct cert_id from added));
  return null;
end $$;

create function note_changed_questions() returns trigger language plpgsql as $$
begin
  perform recount_banks(array_agg(distinct later.cert_id))
  from later join earlier using (id)
  where (later.status, later.battle_only, later.short, later.section_id)
     <> (earlier.status, earlier.battle_only, earlier.short, earlier.section_id)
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
