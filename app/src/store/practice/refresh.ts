import { OFFLINE_PACK } from '@certspar/core';
import { fetchOverview, requestPack } from '../../services/practice';
import { dropFromSets } from './heldSets';
import { sendOutbox } from './outbox';
import { followServerClock } from './studyClock';
import { keepPack } from './usePackStore';
import { changeRecord, recordOf, type Student } from './useStudyStore';

/** A reply is dropped if the learner answered meanwhile, as it may or may not count that answer. */
async function unlessOvertaken<Reply>(userId: string, call: Promise<Reply>) {
  const { attempts } = recordOf(userId).outbox;
  const reply = await call;
  return recordOf(userId).outbox.attempts === attempts ? reply : undefined;
}

/** One round trip, as the receipt for waiting answers is an overview too. */
export async function refreshOverview(student: Student): Promise<void> {
  const { id, targetCertId } = student;
  const { attempts, sessions } = recordOf(id).outbox;
  if (attempts.length > 0 || sessions.length > 0) {
    await sendOutbox(student);
    if (recordOf(id).overview?.certId === targetCertId) return;
  }
  const askedAt = Date.now();
  const overview = await unlessOvertaken(id, fetchOverview(id, targetCertId));
  if (!overview) return;
  followServerClock(overview.now, askedAt);
  await changeRecord(id, { overview });
}

export async function refreshPack({ id, targetCertId: certId }: Student): Promise<void> {
  const held = recordOf(id).sets.flatMap(({ questions }) => questions.map((one) => one.id));
  const heldIds = held.slice(0, OFFLINE_PACK.mostHeldIds);
  const call = requestPack(id, { certId, heldIds });
  const pack = await unlessOvertaken(id, call);
  if (pack) await keepPack({ ...pack, ownerId: id, answeredSince: 0 });
  dropFromSets(id, (await call).removedIds);
}
