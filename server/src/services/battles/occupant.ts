import {
  isQuestionOpen,
  progressFor,
  remainingMsOf,
  type Question,
  type Side,
} from '@certspar/core';
import type { BattleRecord } from '../../db/queries/battles/battles';
import type { Player } from './player';
import type { Receipts } from './receipts';
import { resultOf } from './results';

/** The connection that holds a seat, and how much of the battle it has been told. */
export class Occupant {
  private toldVersion = 0;
  private toldQuestion = -1;

  constructor(
    readonly player: Player,
    readonly ticket: number,
    private readonly side: Side,
  ) {}

  showLive({ card, state }: BattleRecord, questions: Question[], now: number): void {
    const { player, side } = this;
    const { battleId } = card;
    if (this.toldVersion === 0) player.send('battle:start', { side, ...card });

    const questionIndex = state.closed.length;
    const open = isQuestionOpen(state, now) && questions[questionIndex];
    if (open && this.toldQuestion < questionIndex) {
      this.toldQuestion = questionIndex;
      const question = { id: open.id, stem: open.stem, choices: open.choices };
      const remainingMs = remainingMsOf(state, now);
      player.send('battle:question', { battleId, questionIndex, question, remainingMs });
    }

    if (this.toldVersion < state.version) {
      this.toldVersion = state.version;
      player.send('battle:progress', progressFor(battleId, state, side, now));
    }
  }

  showResult(record: BattleRecord, questions: Question[], receipts: Receipts): void {
    const { player, side } = this;
    const { battleId } = record.card;
    player.send('battle:end', resultOf(record, questions, side));
    player.onceDelivered(() => receipts.note(player.userId, battleId));
  }
}
