import { sql, type Expression } from 'kysely';
import type { Db } from '../../connection';
import { givenRows } from '../fragments';

const BLOCK_SIZE = 1024;

/** Strings of 0 and 1 by block number, with one character for each question slot. */
export type SeenBits = Record<number, string>;

/** An expression for what any of these learners has met of a certification's questions. */
export function seenBits(
  userIds: readonly string[] | Expression<string[]>,
  certId: string | Expression<string>,
) {
  return sql<SeenBits>`(
    select coalesce(json_object_agg(block, bits), '{}') from (
      select block, bit_or(bits) as bits from seen_questions
      where user_id = any (${userIds}::uuid[]) and cert_id = ${certId} group by block
    ) blocks)`;
}

export interface Audience {
  userIds: string[];
  certId: string;
}

export async function findSeenBits(db: Db, audiences: Audience[]): Promise<SeenBits[]> {
  const { rows } = await sql<{ seen: SeenBits }>`
    select ${seenBits(sql`"userIds"`, sql`"certId"`)} as seen
    from ${givenRows(audiences, '"userIds" uuid[], "certId" text')} order by ordinality`.execute(
    db,
  );
  return rows.map(({ seen }) => seen);
}

export function hasSeen(seen: SeenBits, { slot }: { slot: number }): boolean {
  return seen[Math.floor(slot / BLOCK_SIZE)]?.[slot % BLOCK_SIZE] === '1';
}
