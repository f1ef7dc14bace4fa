/** `blocked` means that the system will not ask again, so only its settings can allow them. */
export type PushPermission = 'granted' | 'denied' | 'blocked';

/** Delivers the Daily Question reminder. An entry point hands one in. */
export interface PushService {
  /** Asks the learner for permission, where the system still lets it. */
  register(): Promise<PushPermission>;
  /** Asks the learner nothing. */
  permission(): Promise<PushPermission>;
  /** Reminds every day at `HH:MM` on the device's clock, in place of any earlier time. */
  schedule(time: string): Promise<void>;
  cancel(): Promise<void>;
  /**
   * Calls `answer` once for each reminder that the learner acts on, also for one that started the
   * app. Returns what stops it.
   */
  onAction(answer: () => void): () => void;
}
