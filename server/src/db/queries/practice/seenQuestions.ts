import { sql } from 'kysely';
import type { Db } from '../../connection';

const BLOCK_SIZE = 1024;

/** Strings of 0 and 1 by block number, with one character for each question slot. */
export type SeenBits = Record<number, string>;

/** An expression for what any of these learners has met of a certification's questions. */
export function seenBits(userIds: readonly string[], certId: string) {
  return sql<SeenBits>`(
    select coalesce(json_object_agg(block, bits), '{}') from (
      select block, bit_or(bits) as bits from seen_questions
      where user_id = any (${userIds}::uuid[]) and cert_id = ${certId} group by block
    ) blocks)`;
}

export async function findSeenBits(db: Db, userIds: readonly string[], certId: string) {
  const { rows } = await sql<{ seen: SeenBits }>`
    select ${seenBits(userIds, certId)} as seen`.execute(db);
  return rows[0]?.seen ?? {};
}

export function hasSeen(seen: SeenBits, { slot }: { slot: number }): boolean {
  return seen[Math.floor(slot / BLOCK_SIZE)]?.[slot % BLOCK_SIZE] === '1';
}
