import { sql } from 'kysely';
import type { Db } from '../../connection';
import type { SubscriptionRow } from '../../tables/plans';

export function findSubscription(db: Db, userId: string): Promise<SubscriptionRow | undefined> {
  return db.selectFrom('subscriptions').selectAll().where('userId', '=', userId).executeTakeFirst();
}

export async function saveSubscription(db: Db, row: SubscriptionRow): Promise<void> {
  await db
    .insertInto('subscriptions')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}

/** Takes some that are due a check. Until `retryAt`, no other instance takes the same ones. */
export async function claimDueSubscriptions(db: Db, now: Date, retryAt: Date, limit: number) {
  const { rows } = await sql<SubscriptionRow>`
    update subscriptions set check_at = ${retryAt}
    where user_id = any(array(
      select user_id from subscriptions where check_at <= ${now}
      order by check_at limit ${limit} for update skip locked
    ))
    returning *`.execute(db);
  return rows;
}
