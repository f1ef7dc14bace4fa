import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

/**
 * Where a zustand store is kept on the device. Raise `version` when the stored shape changes, and
 * give that store a `migrate`, so that nothing a learner saved is lost to an update.
 */
export function onDevice<Stored>(name: string, version: number) {
  return {
    name: `certspar.${name}`,
    version,
    storage: createJSONStorage<Stored>(() => AsyncStorage),
  };
}
