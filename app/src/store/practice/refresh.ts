import { OFFLINE_PACK, type PackRequest } from '@certspar/core';
import { fetchOverview, requestPack } from '../../services/practice';
import { useAccountStore } from '../useAccountStore';
import { dropFromSets, markOvertaken } from './heldSets';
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
  const before = recordOf(id).sets;
  const fresh = await askBetweenAnswers(id, () => fetchOverview(id, targetCertId));
  // A slow reply about an earlier target would take the place of the present one's.
  if (!fresh || useAccountStore.getState().user?.targetCertId !== targetCertId) return;
  followServerClock(fresh.reply.now, fresh.askedAt);
  const sets = markOvertaken(recordOf(id), before, fresh.reply);
  await changeRecord(id, { overview: fresh.reply, sets });
}

export async function refreshPack(student: Student, options?: Pick<PackRequest, 'fillsEmptyBank'>) {
  const { id, targetCertId: certId } = student;
  const held = recordOf(id).sets.flatMap(({ questions }) => questions.map((one) => one.id));
  const request = { certId, heldIds: held.slice(0, OFFLINE_PACK.mostHeldIds), ...options };
  const pack = (await askBetweenAnswers(id, () => requestPack(id, request)))?.reply;
  if (!pack || isErased(id)) return undefined;
  dropFromSets(id, pack.removedIds);
  await keepPack({ ...pack, ownerId: id, answeredSince: 0 });
  return pack;
}
