create table certifications (
  id text primary key,
  name text not null,
  issuer text not null,
  code text,
  aliases text[] not null,
  category text not null,
  region text not null,
  language text not null,
  syllabus_version text,
  basis text check (basis in ('source', 'recalled')),
  source text,
  active boolean not null default true
);

create table sections (
  id uuid primary key default gen_random_uuid(),
  cert_id text not null references certifications,
  name text not null,
  position integer not null,
  weight double precision check (weight > 0),
  topics text[] not null,
  -- A section dropped from the syllabus stays, inactive, for the history that points at it.
  active boolean not null default true,
  -- Checked at the commit, so that one section can take a name that another is giving up.
  exclude (cert_id with =, name with =) where (active) initially deferred
);
create index on sections (cert_id);

-- Moves with every change, so that an instance can tell in one look whether the catalog that it
-- remembers for searches still holds.
create table catalog_version (version bigint not null);
insert into catalog_version values (1);

create function note_catalog_change() returns trigger language plpgsql as $$
begin
  update catalog_version set version = version + 1;
  return null;
end $$;

create trigger certifications_changed after insert or update or delete on certifications
execute function note_catalog_change();
