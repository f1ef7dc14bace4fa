import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { onDevice } from '../services/deviceStorage';
import { currentSession } from '../services/session';

export interface Draft {
  text: string;
  /** Stays until the next edit, so that the server knows a second try from a second text. */
  clientId: string;
}

interface StoredDrafts {
  ownerId?: string;
  /** By the place where each was typed. */
  drafts: Partial<Record<string, Draft>>;
}

interface DraftState extends StoredDrafts {
  write(place: string, text: string): void;
  /** Clears what was sent, and keeps whatever was typed while it was on its way. */
  settle(place: string, sent: Draft): void;
  keepOnlyFor(userId: string | undefined): void;
}

/** Posts, comments and messages that are typed and not yet sent. */
export const useDraftStore = create<DraftState>()(
  persist(
    (set, get): DraftState => ({
      drafts: {},

      write(place, text) {
        const draft = text === '' ? undefined : { text, clientId: randomUUID() };
        const ownerId = currentSession()?.userId ?? get().ownerId;
        set({ ownerId, drafts: { ...get().drafts, [place]: draft } });
      },

      settle(place, sent) {
        const { text = '' } = get().drafts[place] ?? {};
        if (text.startsWith(sent.text)) get().write(place, text.slice(sent.text.length));
      },

      keepOnlyFor(userId) {
        if (userId !== get().ownerId) set({ ownerId: undefined, drafts: {} });
      },
    }),
    {
      ...onDevice<StoredDrafts>('drafts', 1),
      partialize: ({ ownerId, drafts }) => ({ ownerId, drafts }),
    },
  ),
);
