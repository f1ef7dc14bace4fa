import type { BankStatus, Invitation, QueueClosed, QueueStatus } from '@certspar/core';
import { create } from 'zustand';
import { sendCancel, sendSearch, type SearchRequest } from '../../services/battles';
import { hasErrorCode } from '../../services/http';
import { isSocketConnected } from '../../services/socket';

type Wanted = SearchRequest & {
  /** Set when the wait is for one person. */
  rivalName?: string;
};

export interface Search {
  wanted: Wanted;
  /** By `performance.now()`. */
  startedAt: number;
  bank: BankStatus | null;
}

interface SearchState {
  search: Search | null;
  /** Why the last search ended without a battle. */
  failure: Error | null;
  invitations: Invitation[];
  start(wanted: Wanted): void;
  /** The server forgets a search with its connection, so each new connection asks again. */
  send(): Promise<void>;
  /** Leaves the queue but remembers the search. */
  pause(): void;
  cancel(): void;
  receiveStatus(status: QueueStatus): void;
  receiveClosed(closed: QueueClosed): void;
}

/** The wait for an opponent, which goes on whichever screen is showing. */
export const useSearchStore = create<SearchState>((set, get) => ({
  search: null,
  failure: null,
  invitations: [],

  start(wanted) {
    set({ search: { wanted, startedAt: performance.now(), bank: null }, failure: null });
    void get().send();
  },

  async send() {
    const wanted = get().search?.wanted;
    if (!wanted) return;
    const isCurrent = () => get().search?.wanted === wanted;
    try {
      const status = await sendSearch(wanted);
      if (isCurrent()) get().receiveStatus(status);
    } catch (error) {
      const willBeResent = hasErrorCode(error, 'unreachable') && !isSocketConnected();
      if (isCurrent() && !willBeResent) set({ search: null, failure: error as Error });
    }
  },

  pause() {
    // If this is lost, so is the connection, and the server ends the wait by itself.
    if (get().search) sendCancel().catch(() => {});
  },

  cancel() {
    get().pause();
    set({ search: null, failure: null });
  },

  receiveStatus({ bank }) {
    const { search } = get();
    if (!search) return;
    // The clock counts the wait for an opponent, not the wait for questions before it.
    const startedAt = search.bank ? performance.now() : search.startedAt;
    set({ search: { ...search, bank, startedAt } });
  },

  receiveClosed({ message }) {
    if (get().search) set({ search: null, failure: new Error(message) });
  },
}));
