import type { PlanChoice, Subscription } from '@certspar/core';
import type { Db } from '@certspar/server/db/connection';
import type { Generated, Selectable } from 'kysely';
import { createDevTable } from '../devTables';

export interface Wish extends PlanChoice {
  isTrial: boolean;
}

/** What an account last bought. Its periods follow from `startedAt` and the calendar clock. */
export interface Contract extends Wish {
  userId: string;
  /** The id of the order that began it. */
  receipt: string;
  startedAt: Date;
  /** Null while it renews without end. */
  endsAt: Date | null;
  renewal: Subscription['renewal'];
  trialEndsAt: Date | null;
}

type OrderTable = Wish & { id: Generated<string>; userId: string; isPaid: Generated<boolean> };
export type Order = Selectable<OrderTable>;

const ledger = (db: Db) =>
  db.withTables<{ storeOrders: OrderTable; storeContracts: Contract }>().withSchema('dev');

export async function createLedger(db: Db): Promise<void> {
  const shared = `user_id uuid not null references users on delete cascade,
    plan text not null, "interval" text not null, is_trial boolean not null`;
  await createDevTable(
    db,
    'store_orders',
    `id uuid primary key default gen_random_uuid(), ${shared},
     is_paid boolean not null default false, unique (user_id, id)`,
  );
  await createDevTable(
    db,
    'store_contracts',
    `${shared}, receipt uuid not null, started_at timestamptz not null, ends_at timestamptz,
     renewal text not null, trial_ends_at timestamptz, primary key (user_id)`,
  );
}

export function insertOrder(db: Db, userId: string, wish: Wish): Promise<Order> {
  const insert = ledger(db).insertInto('storeOrders');
  return insert
    .values({ ...wish, userId })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function findOrder(db: Db, id: string): Promise<Order | undefined> {
  return ledger(db).selectFrom('storeOrders').selectAll().where('id', '=', id).executeTakeFirst();
}

/** False when it had been paid before. */
export async function markPaid(db: Db, id: string): Promise<boolean> {
  const { numUpdatedRows } = await ledger(db)
    .updateTable('storeOrders')
    .set({ isPaid: true })
    .where('id', '=', id)
    .where('isPaid', '=', false)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export function findContract(db: Db, userId: string): Promise<Contract | undefined> {
  const contracts = ledger(db).selectFrom('storeContracts').selectAll();
  return contracts.where('userId', '=', userId).executeTakeFirst();
}

export async function saveContract(db: Db, contract: Contract): Promise<void> {
  await ledger(db)
    .insertInto('storeContracts')
    .values(contract)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(contract))
    .execute();
}
