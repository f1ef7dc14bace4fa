import { BATTLE, type BankStatus } from '@certspar/core';
import type { Context } from '../../context';
import { Refusal } from '../../errors';
import { requestQuestions } from '../banks/demand';
import { readBankStatus } from '../banks/status';
import type { Player } from './player';

const needed = BATTLE.questions;
const TOO_FEW = 'This certification has too few questions for a battle so far. Try again later.';

/** A bank's progress, or null once it can serve a battle. Refuses if it is not going to. */
function progressOf(bank: BankStatus): BankStatus | null {
  if (bank.published >= needed) return null;
  if (bank.state === 'filling') return bank;
  throw new Refusal(409, 'no_questions', bank.message ?? TOO_FEW);
}

export async function fillBattleBank(context: Context, player: Player, certId: string) {
  const demand = { learner: { id: player.userId }, address: player.address, needed };
  return progressOf(await requestQuestions(context, certId, demand));
}

export async function checkBattleBank({ db }: Context, certId: string) {
  return progressOf(await readBankStatus(db, certId, { needed }));
}
