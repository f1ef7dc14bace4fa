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
  active boolean not null default true,
  -- Its folded names, each between line breaks.
  search_text text not null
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
  unique (cert_id, name)
);
