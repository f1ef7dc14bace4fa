import { OFFLINE_PACK } from '@certspar/core';
import { fetchOverview, requestPack } from '../../services/practice';
import { dropFromSets } from './heldSets';
import { hasUnsentStudy, sendOutbox } from './outbox';
import { followServerClock } from './studyClock';
import { keepPack } from './usePackStore';
import { changeRecord, isErased, recordOf, type Student } from './useStudyStore';

/**
 * A reply is no use if the learner answered meanwhile, as it may or may not count that answer. It is
 * asked for again, unless answers are still waiting: their receipt will bring the next.
 */
async function askBetweenAnswers<Reply>(userId: string, ask: () => Promise<Reply>) {
  const waiting = () => recordOf(userId).outbox.attempts;
  do {
    const [before, askedAt] = [waiting(), Date.now()];
    const reply = await ask();
    if (waiting() === before) return { reply, askedAt };
  } while (waiting().length === 0);
  return undefined;
}

/** One round trip, as the receipt for waiting answers is an overview too. */
export async function refreshOverview(student: Student): Promise<void> {
  const { id, targetCertId } = student;
  if (hasUnsentStudy(id)) {
    await sendOutbox(student);
    if (recordOf(id).overview?.certId === targetCertId) return;
  }
  const fresh = await askBetweenAnswers(id, () => fetchOverview(id, targetCertId));
  if (!fresh) return;
  followServerClock(fresh.reply.now, fresh.askedAt);
  await changeRecord(id, { overview: fresh.reply });
}

export async function refreshPack({ id, targetCertId: certId }: Student): Promise<void> {
  const held = recordOf(id).sets.flatMap(({ questions }) => questions.map((one) => one.id));
  const heldIds = held.slice(0, OFFLINE_PACK.mostHeldIds);
  const fresh = await askBetweenAnswers(id, () => requestPack(id, { certId, heldIds }));
  if (!fresh || isErased(id)) return;
  dropFromSets(id, fresh.reply.removedIds);
  await keepPack({ ...fresh.reply, ownerId: id, answeredSince: 0 });
}
