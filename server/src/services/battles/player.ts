import type {
  BattleProgress,
  BattleQuestion,
  BattleRef,
  BattleResult,
  BattleStart,
  InvitationList,
  QueueClosed,
  QueueStatus,
} from '@certspar/core';

export interface PlayerEvents {
  'queue:status': QueueStatus;
  'queue:closed': QueueClosed;
  'invitation:list': InvitationList;
  'battle:start': BattleStart;
  'battle:question': BattleQuestion;
  'battle:progress': BattleProgress;
  'battle:replaced': BattleRef;
  'battle:end': BattleResult;
}

/** One connection of one learner. */
export interface Player {
  readonly userId: string;
  readonly address: string;
  /** As the server measured it. */
  readonly roundTripMs: number;
  /** How long ago a closed connection stopped answering. Null while it is open. */
  readonly goneForMs: number | null;
  send<Event extends keyof PlayerEvents>(event: Event, payload: PlayerEvents[Event]): void;
  /** Calls back if and when everything sent so far is known to have arrived. */
  onceDelivered(listener: () => void): void;
}
