import type { BillingStatus } from '@certspar/app/src/services/billing';
import { useAccountStore } from '@certspar/app/src/store/useAccountStore';
import type { PlanPrice } from '@certspar/core';
import AsyncStorage from '@react-native-async-storage/async-storage';

interface StoreReplies {
  prices: PlanPrice[];
  status: BillingStatus;
}

const KEY = 'certspar.dev.billing';

/** The store's last replies, kept in memory and on the device until their account signs out. */
export function createStoreMemory() {
  let held = AsyncStorage.getItem(KEY).then((text): Partial<StoreReplies> =>
    JSON.parse(text ?? '{}'),
  );

  useAccountStore.subscribe(({ user }, before) => {
    if (!before.user || before.user.id === user?.id) return;
    held = Promise.resolve({});
    void AsyncStorage.removeItem(KEY);
  });

  /** A fresh reply, or the last one when the store cannot give one. */
  return async function freshOrLast<Name extends keyof StoreReplies>(
    name: Name,
    ask: () => Promise<StoreReplies[Name]>,
  ): Promise<StoreReplies[Name]> {
    const heldAtStart = held;
    const replies = await heldAtStart;
    try {
      const reply = (replies[name] = await ask());
      if (held === heldAtStart) await AsyncStorage.setItem(KEY, JSON.stringify(replies));
      return reply;
    } catch (error) {
      return replies[name] ?? Promise.reject(error);
    }
  };
}
