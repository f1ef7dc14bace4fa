import { battlePool, drawForBattle, type Question } from '@certspar/core';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../context';
import { findQuestions } from '../../db/queries/questions';
import { findSeenBits, hasSeen } from '../../db/queries/seenQuestions';
import { bankIndex, type BankEntry } from '../bankIndex';

/** Draws battles' questions, and shares one copy of each between the battles that use it. */
export class QuestionShelf {
  private readonly pools = new WeakMap<readonly BankEntry[], BankEntry[]>();
  private readonly questions = new LRUCache<string, Question>({ max: 5_000, ttl: 60_000 });

  constructor(private readonly context: Context) {}

  async poolOf(certId: string, version?: number): Promise<BankEntry[]> {
    const bank = await bankIndex(this.context, certId, { version });
    const pool = this.pools.get(bank) ?? battlePool(bank);
    this.pools.set(bank, pool);
    return pool;
  }

  async draw(certId: string, pool: BankEntry[], playerIds: string[]): Promise<Question[]> {
    const { db, random } = this.context;
    const seen = await findSeenBits(db, playerIds, certId);
    const drawn = drawForBattle(pool, (entry) => hasSeen(seen, entry), random);
    return this.read(drawn.map(({ id }) => id));
  }

  async read(ids: string[]): Promise<Question[]> {
    const known = ids.flatMap((id) => this.questions.get(id) ?? []);
    if (known.length === ids.length) return known;
    const found = await findQuestions(this.context.db, ids);
    for (const question of found) this.questions.set(question.id, question);
    return found;
  }
}
