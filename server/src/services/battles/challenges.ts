import { randomInt } from 'node:crypto';
import { CHALLENGE_CODE, type Challenge } from '@certspar/core';
import type { DataContext } from '../../context';
import {
  findChallenge,
  isBlockedEitherWay,
  upsertChallenge,
} from '../../db/queries/battles/challenges';
import { Refusal } from '../../errors';
import { requireActiveCertification } from '../catalog/lookup';

const { alphabet, length, hours } = CHALLENGE_CODE;

const newCode = () => Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Asking again gives the same code more time, so a link that was already sent keeps working. */
export async function createChallenge(context: DataContext, creatorId: string, certId: string) {
  const { db } = context;
  await requireActiveCertification(db, certId);
  const expiresAt = new Date(Date.now() + hours * 3_600_000);
  for (;;) {
    const code = await upsertChallenge(db, { code: newCode(), creatorId, certId, expiresAt });
    if (code) return readChallenge(context, creatorId, code);
  }
}

export async function readChallenge(
  { db }: DataContext,
  userId: string,
  code: string,
): Promise<Challenge> {
  const challenge = await findChallenge(db, code);
  if (!challenge || (await isBlockedEitherWay(db, userId, challenge.from.id))) {
    throw new Refusal(404, 'not_found', 'No challenge has that code. It may have expired.');
  }
  return challenge;
}
