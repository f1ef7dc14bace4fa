import type { Context } from '@certspar/server/context';

export const startSparringPartner: (
  context: Context,
  url: string,
) => { stop(): Promise<void> } = () => ({ stop: async () => {} });
