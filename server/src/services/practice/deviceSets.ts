import { deviceSetSchema, SET_SIZE } from '@certspar/core';
import type { Db } from '../../db/connection';
import type { AttemptRow, KnownSet } from '../../db/queries/practice/attempts';
import { finishSets, saveSets, type SetRow } from '../../db/queries/practice/practiceSessions';
import { queueDiagnosis } from '../study/diagnosis';
import { placeInTime, type Arrival } from './marking';

/** Saves the sets that came with a batch. A malformed one is dropped, and its answers still count. */
export function saveDeviceSets(db: Db, userId: string, items: unknown[], arrival: Arrival) {
  const sets = new Map<string, SetRow>();
  for (const set of items.flatMap((item) => deviceSetSchema.safeParse(item).data ?? [])) {
    const { at, on } = placeInTime({ ...set, at: set.startedAt }, arrival);
    const questionIds = [...new Set(set.questionIds)];
    sets.set(set.id, { ...set, questionIds, startedAt: at, startedOn: on, drawnOffline: true });
  }
  return saveSets(db, userId, [...sets.values()]);
}

/** Section answers that came without their set still spend a Section Practice. */
function impliedSectionSets(rows: AttemptRow[], known: KnownSet[]): SetRow[] {
  const sets = new Map<string, SetRow>();
  for (const row of rows.toSorted((a, b) => a.answeredAt.localeCompare(b.answeredAt))) {
    const { sessionId: id, certId, sectionId } = row;
    if (!id || row.claimedMode !== 'section' || known.some((set) => set.id === id)) continue;
    const start = { startedAt: row.answeredAt, startedOn: row.answeredOn, drawnOffline: true };
    const set = sets.get(id) ?? { id, certId, sectionId, questionIds: [], ...start };
    sets.set(id, { ...set, questionIds: [...set.questionIds, row.questionId].slice(0, SET_SIZE) });
  }
  return [...sets.values()];
}

/** Finishes each set that these new answers complete. */
export async function finishAnsweredSets(
  db: Db,
  userId: string,
  { rows, known, now }: { rows: AttemptRow[]; known: KnownSet[]; now: Date },
): Promise<void> {
  const answered = new Set(rows.map(({ sessionId, questionId }) => `${sessionId} ${questionId}`));
  const completed = known.filter(({ id, unansweredIds }) =>
    unansweredIds?.every((questionId) => answered.has(`${id} ${questionId}`)),
  );
  const implied = impliedSectionSets(rows, known);
  await saveSets(db, userId, implied);
  const finishedIds = [...completed, ...implied].map(({ id }) => id);
  await finishSets(db, userId, finishedIds, now);
  const closing = rows.filter(({ sessionId }) => sessionId && finishedIds.includes(sessionId));
  for (const certId of new Set(closing.map((row) => row.certId))) {
    await queueDiagnosis(db, { userId, certId });
  }
}
