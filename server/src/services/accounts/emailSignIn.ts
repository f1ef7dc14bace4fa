import { randomInt } from 'node:crypto';
import { SIGN_IN_CODE, type CodeSignIn, type SignedIn } from '@certspar/core';
import type { Context } from '../../context';
import type { Db } from '../../db/connection';
import { inTurn } from '../../db/queries/locks';
import {
  countUnusedCodes,
  deleteCode,
  deleteCodesOf,
  insertCode,
  tryCode,
} from '../../db/queries/accounts/signInCodes';
import { rateLimited, Refusal } from '../../errors';
import { isUnknownMailbox } from '../../mail/mailer';
import { signInLetter } from '../../mail/signInLetter';
import { keyedHash } from '../keyedHash';
import { enrol } from './profile';
import { openSession } from './sessions';

const CODES_AN_HOUR = 5;
const CODES_A_DAY = 15;

/** Works the same for new and known addresses, so that nobody learns who has an account. */
export async function sendSignInCode(context: Context, email: string): Promise<void> {
  const { digits, resendSeconds } = SIGN_IN_CODE;
  const code = String(randomInt(10 ** digits)).padStart(digits, '0');
  const emailHash = keyedHash(context, email);

  const turn = `code ${emailHash.toString('hex')}`;
  const codeId = await inTurn(context.db, turn, async (transaction) => {
    const sent = await countUnusedCodes(transaction, emailHash);
    if (sent.hour >= CODES_AN_HOUR || sent.day >= CODES_A_DAY) {
      throw rateLimited('Too many codes were sent to this address. Try again later.');
    }
    if (sent.justNow > 0) {
      const message = `A code is on its way. You can ask for another after ${resendSeconds} seconds.`;
      throw new Refusal(429, 'code_just_sent', message);
    }
    return insertCode(transaction, emailHash, keyedHash(context, `${email} ${code}`));
  });

  try {
    await context.mailer.send(signInLetter(email, code));
  } catch (error) {
    // The mail server's own words may repeat the address.
    context.log.error({ code: (error as NodeJS.ErrnoException).code }, 'sign-in code not sent');
    await deleteCode(context.db, codeId);
    if (isUnknownMailbox(error)) {
      throw new Refusal(
        400,
        'undeliverable',
        'We could not deliver to that address. Check it, or use another.',
      );
    }
    throw new Refusal(503, 'mail_unavailable', 'We could not send the code. Try again shortly.');
  }
}

export async function signInWithCode(
  context: Context,
  { email, code }: CodeSignIn,
): Promise<SignedIn> {
  const codeHash = keyedHash(context, `${email} ${code}`);
  if (!(await tryCode(context.db, keyedHash(context, email), codeHash))) {
    const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
    throw new Refusal(400, 'wrong_code', message);
  }
  return openSession(context, await enrol(context.db, email));
}

/** Codes belong to an address and not to an account, so no foreign key removes them. */
export function forgetSignInCodes(context: Context, transaction: Db, email: string): Promise<void> {
  return deleteCodesOf(transaction, keyedHash(context, email));
}
