import { battlePool, drawForBattle, type Question } from '@certspar/core';
import { LRUCache } from 'lru-cache';
import { oncePer } from '../../common/oncePer';
import type { Context } from '../../context';
import { batched } from '../../db/batched';
import { findQuestions } from '../../db/queries/questions/questions';
import { findSeenBits, hasSeen, type Audience } from '../../db/queries/practice/seenQuestions';
import { found } from '../../errors';
import type { BankEntry } from '../bankIndex';
import { noteBankUse } from '../banks/demand';

/** Draws battles' questions, and shares one copy of each between the battles that use it. */
export class QuestionShelf {
  private readonly poolOf = oncePer(battlePool<BankEntry>);
  private readonly questions = new LRUCache<string, Question>({ max: 5_000, ttl: 60_000 });
  private readonly seenBy = batched((all: Audience[]) => findSeenBits(this.context.db, all));
  private readonly fetch = batched(async (ids: string[]) => {
    const fetched = await findQuestions(this.context.db, [...new Set(ids)]);
    for (const question of fetched) this.questions.set(question.id, question);
    return ids.map((id) => found(this.questions.get(id), 'question'));
  });

  constructor(private readonly context: Context) {}

  async draw(certId: string, bank: readonly BankEntry[], userIds: string[]): Promise<Question[]> {
    const seen = await this.seenBy({ userIds, certId });
    const isSeen = (entry: BankEntry) => hasSeen(seen, entry);
    const unseenCount = bank.length - bank.filter(isSeen).length;
    void noteBankUse(this.context, certId, { activeCount: bank.length, unseenCount });
    const drawn = drawForBattle(this.poolOf(bank), isSeen, this.context.random);
    return this.read(drawn.map(({ id }) => id));
  }

  read(ids: string[]): Promise<Question[]> {
    return Promise.all(ids.map((id) => this.questions.get(id) ?? this.fetch(id)));
  }
}
