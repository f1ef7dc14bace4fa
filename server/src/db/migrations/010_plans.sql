-- The store's last word on each account. The plan that follows from it is kept on users.
create table subscriptions (
  user_id uuid primary key references users on delete cascade,
  receipt text not null,
  plan text not null check (plan in ('lite', 'standard')),
  "interval" text not null check ("interval" in ('month', 'year')),
  is_trial boolean not null,
  renewal text not null check (renewal in ('automatic', 'off', 'failed')),
  period_ends_at timestamptz not null,
  -- When the store was asked, in real time, so that a slow answer cannot undo a newer one.
  asked_at timestamptz not null,
  -- When to ask again, by the calendar clock. Null once the subscription is over.
  check_at timestamptz
);
create index on subscriptions (check_at) where check_at is not null;
