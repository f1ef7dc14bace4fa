import type { CardState, Flashcard } from '@certspar/core';
import { sql } from 'kysely';
import type { Db } from '../../connection';
import { opaqueList } from '../fragments';

/** A certification's terms, or those with the given ids, each with the learner's state if any. */
export async function listCardTerms(
  db: Db,
  userId: string,
  scope: { certId: string } | { ids: string[] },
) {
  const rows = await db
    .selectFrom('glossaryTerms')
    .leftJoin('cardStates', (join) => join.onRef('termId', '=', 'id').on('userId', '=', userId))
    .select(['id', 'certId', 'term', 'definition', 'known', 'markedAt', 'step'])
    .where(
      'ids' in scope
        ? sql<boolean>`id = any (${opaqueList(scope.ids)})`
        : sql<boolean>`cert_id = ${scope.certId}`,
    )
    .execute();
  return rows.map(({ known, markedAt, step, ...term }) => {
    const state: CardState | undefined = markedAt
      ? { known: known === true, markedAt: markedAt.toISOString(), step }
      : undefined;
    return { term, state };
  });
}

export async function saveCardStates(db: Db, userId: string, cards: Flashcard[]): Promise<void> {
  await sql`
    insert into card_states (user_id, term_id, known, marked_at, step)
    select ${userId}, * from jsonb_to_recordset(${JSON.stringify(cards)})
      as given (id uuid, known boolean, "markedAt" timestamptz, step jsonb)
    on conflict (user_id, term_id) do update
    set known = excluded.known, marked_at = excluded.marked_at, step = excluded.step`.execute(db);
}
