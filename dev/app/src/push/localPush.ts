import type { PushService } from '@certspar/app/src/services/push';

export const createLocalPush = (): PushService | undefined => undefined;
