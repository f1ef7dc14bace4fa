import { battlePool, drawForBattle, type Question } from '@certspar/core';
import { LRUCache } from 'lru-cache';
import { oncePer } from '../../common/oncePer';
import type { Context } from '../../context';
import { findQuestions } from '../../db/queries/questions/questions';
import { findSeenBits, hasSeen } from '../../db/queries/practice/seenQuestions';
import type { BankEntry } from '../bankIndex';
import { noteBankUse } from '../banks/demand';

/** Draws battles' questions, and shares one copy of each between the battles that use it. */
export class QuestionShelf {
  private readonly poolOf = oncePer(battlePool<BankEntry>);
  private readonly questions = new LRUCache<string, Question>({ max: 5_000, ttl: 60_000 });

  constructor(private readonly context: Context) {}

  async draw(certId: string, bank: readonly BankEntry[], playerIds: string[]): Promise<Question[]> {
    const { db, random } = this.context;
    const pool = this.poolOf(bank);
    const seen = await findSeenBits(db, playerIds, certId);
    const isSeen = (entry: BankEntry) => hasSeen(seen, entry);
    const unseenCount = bank.length - bank.filter(isSeen).length;
    void noteBankUse(this.context, certId, { activeCount: bank.length, unseenCount });
    return this.read(drawForBattle(pool, isSeen, random).map(({ id }) => id));
  }

  async read(ids: string[]): Promise<Question[]> {
    const known = ids.flatMap((id) => this.questions.get(id) ?? []);
    if (known.length === ids.length) return known;
    const found = await findQuestions(this.context.db, ids);
    for (const question of found) this.questions.set(question.id, question);
    return found;
  }
}
