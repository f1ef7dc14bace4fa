export interface BillingService {
  status(): Promise<unknown>;
}
