export interface PushService {
  register(): Promise<boolean>;
}
