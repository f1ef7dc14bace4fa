import type { BillingService } from '@certspar/app/src/services/billing';

export const createLocalBillingService = (): BillingService | undefined => undefined;
