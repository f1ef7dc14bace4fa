import { SIGN_IN_CODE } from '@certspar/core';
import type { Letter } from './mailer';

export function signInLetter(to: string, code: string): Letter {
  return {
    to,
    subject: `${code} is your Certspar code`,
    text: [
      `Your Certspar code is ${code}.`,
      `Enter it in the app within ${SIGN_IN_CODE.minutes} minutes. It works once.`,
      'If you did not ask for it, you can ignore this message.',
    ].join('\n\n'),
  };
}
