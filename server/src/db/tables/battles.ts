import type { BattleKind, BattleResult, BattleState } from '@certspar/core';

export interface BattleTables {
  instances: {
    id: string;
    beatAt: number;
    stopped: boolean;
    gapFrom: number | null;
    gapUntil: number | null;
  };
  battles: {
    id: string;
    certId: string;
    kind: BattleKind;
    firstPlayerId: string | null;
    secondPlayerId: string | null;
    questionIds: string[];
    startedAt: Date;
    endedAt: Date | null;
    finalState: BattleState | null;
    ratings: BattleResult['ratings'];
  };
  liveBattles: { id: string; version: number; dueAt: number; state: BattleState };
  battleSeats: {
    userId: string;
    certId: string;
    kind: BattleKind;
    rating: number;
    rivalId: string | null;
    host: string;
    ticket: number;
    joinedAt: number;
    battleId: string | null;
  };
  challenges: { code: string; creatorId: string; certId: string; expiresAt: Date };
}
