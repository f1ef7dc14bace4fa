import type { Context } from '@certspar/server/context';

export const seedBanks: (context: Context) => Promise<void> = async () => {};
