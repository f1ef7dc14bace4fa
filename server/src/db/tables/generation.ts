import type { FillKind, FillState, Item, ModelTask, RejectionReason, Slot } from '@certspar/core';
import type { Generated, JSONColumnType, Selectable } from 'kysely';

export interface FillKey {
  certId: string;
  kind: FillKind;
}

/** Someone is waiting until the bank, or one section of it, has this many. */
export interface Wait {
  needed: number;
  sectionId?: string;
}

interface Origin {
  certId: string;
  model: string;
  promptVersion: string;
}

export interface GenerationTables {
  fills: FillKey & {
    state: Generated<FillState>;
    target: number;
    awaited: JSONColumnType<Wait[]>;
    forGuest: boolean;
    topicMisses: Generated<Record<string, number>>;
    misses: Generated<number>;
    strikes: Generated<number>;
    lastError: string | null;
    setbacks: Generated<number>;
    restsUntil: Generated<Date>;
    shortRun: Generated<number>;
    servedAt: Generated<Date>;
  };
  modelCalls: FillKey & {
    id: string;
    urgent: boolean;
    slots: JSONColumnType<Slot[]>;
    renewedAt: Generated<Date>;
  };
  drafts: Origin &
    Slot & {
      id: Generated<number>;
      item: Item;
      keyGroup: string;
      awaits: 'rewrite' | 'solve' | 'room';
      tries: Generated<number>;
      callId: string | null;
      syllabusVersion: string | null;
    };
  rejections: Origin & {
    id: Generated<number>;
    kind: FillKind;
    excerpt: string;
    reason: RejectionReason;
    createdAt: Generated<Date>;
  };
  modelUsage: {
    day: string;
    certId: string;
    task: ModelTask;
    forGuest: boolean;
    calls: Generated<number>;
    failures: Generated<number>;
    inputTokens: Generated<number>;
    outputTokens: Generated<number>;
  };
  bankStarts: { visitor: Buffer; certId: string; startedAt: Generated<Date> };
}

export type Fill = Selectable<GenerationTables['fills']>;
export type Draft = Selectable<GenerationTables['drafts']>;
