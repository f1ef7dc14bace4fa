import type { ProfileChange, SignedIn, User } from '@certspar/core';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { patchMe, revokeSession } from '../services/account';
import { onDevice } from '../services/deviceStorage';
import { queryClient } from '../services/queryClient';
import { currentSession, keepSession, onSessionExpired, restoreSession } from '../services/session';

interface StoredAccount {
  /** Null for a guest. Kept on the device, so that the app opens without a connection. */
  user: User | null;
  /** The server ended the last session, so the app opens at Sign in and says why. */
  hasExpired: boolean;
}

interface AccountState extends StoredAccount {
  restore(): Promise<void>;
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
      };
      onSessionExpired(() => switchTo({ user: null, hasExpired: true }));

      return {
        user: null,
        hasExpired: false,

        async restore() {
          await useAccountStore.persist.rehydrate();
          const session = await restoreSession().catch(() => null);
          const { user } = get();
          if (session?.userId === user?.id) return;
          // A backup restores the account without its tokens; a reinstall on iOS does the reverse.
          switchTo({ user: null, hasExpired: user !== null });
          await keepSession(null);
        },

        async signIn({ user, ...tokens }) {
          await keepSession({ ...tokens, userId: user.id });
          switchTo({ user, hasExpired: false });
        },

        async signOut() {
          const session = currentSession();
          await keepSession(null);
          switchTo({ user: null, hasExpired: false });
          // Signing out works offline too: the tokens are gone from here, and expire there.
          if (session) revokeSession(session.refreshToken).catch(() => {});
        },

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
      skipHydration: true,
    },
  ),
);
