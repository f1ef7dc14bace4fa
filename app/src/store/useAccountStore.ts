import type { ProfileChange, SignedIn, User } from '@certspar/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { patchMe } from '../services/account';
import { onDevice } from '../services/deviceStorage';
import { queryClient } from '../services/queryClient';
import { currentSession, keepSession, onSessionExpired } from '../services/session';
import { queueSignOut } from '../services/signOuts';
import { dropSettledRecords } from './practice/useStudyStore';
import { useDraftStore } from './useDraftStore';

interface StoredAccount {
  /** Null for a guest. Kept on the device, so that the app opens without a connection. */
  user: User | null;
  /** The server ended the last session, so the app opens at Sign in and says why. */
  hasExpired: boolean;
}

interface AccountState extends StoredAccount {
  /** A backup restores the account without its tokens; a reinstall on iOS does the reverse. */
  matchSession(): Promise<void>;
  signIn(signedIn: SignedIn): Promise<void>;
  signOut(): Promise<void>;
  /** Takes the server's newest word on the signed-in user. */
  receiveUser(user: User): void;
  saveProfile(change: ProfileChange): Promise<void>;
}

export const useAccountStore = create<AccountState>()(
  persist(
    (set, get): AccountState => {
      // No reply fetched for one account may be shown to the next.
      const switchTo = (account: StoredAccount) => {
        queryClient.removeQueries({ predicate: ({ meta }) => !meta?.isPublic });
        set(account);
        // Drafts wait out an expired session, but go with a sign-out or another account.
        if (!account.hasExpired) useDraftStore.getState().keepOnlyFor(account.user?.id);
      };
      const endSession = async (hasExpired: boolean) => {
        const session = currentSession();
        const ending = [keepSession(null), session && queueSignOut(session.refreshToken)];
        switchTo({ user: null, hasExpired });
        await Promise.all(ending);
      };
      onSessionExpired(() => switchTo({ user: null, hasExpired: true }));

      return {
        user: null,
        hasExpired: false,

        async matchSession() {
          const { user } = get();
          if (currentSession()?.userId !== user?.id) await endSession(user !== null);
        },

        async signIn({ user, ...tokens }) {
          await keepSession({ ...tokens, userId: user.id });
          switchTo({ user, hasExpired: false });
          await dropSettledRecords(user.id);
        },

        signOut: () => endSession(false),

        receiveUser(user) {
          if (user.id === get().user?.id) set({ user });
        },

        async saveProfile(change) {
          get().receiveUser(await patchMe(change));
          void queryClient.invalidateQueries();
        },
      };
    },
    {
      ...onDevice<StoredAccount>('account', 1),
      partialize: ({ user, hasExpired }) => ({ user, hasExpired }),
    },
  ),
);
