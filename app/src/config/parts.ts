import type { ComponentType } from 'react';
import type { BillingService } from '../services/billing';
import type { PushService } from '../services/push';

export interface TokenStore {
  read(key: string): Promise<string | null>;
  write(key: string, value: string): Promise<void>;
  clear(key: string): Promise<void>;
}

export interface DateInputProps {
  label: string;
  /** A date's value reads `YYYY-MM-DD`, and a time's `HH:MM`. */
  mode: 'date' | 'time';
  value: string | null;
  minimum?: string;
  onChange(value: string | null): void;
}

export interface WebPageProps {
  url: string;
  title: string;
  /** Receives what the page posts, and only from the origin of `url`. */
  onMessage(data: string): void;
  onError(): void;
}

/** Everything replaceable, which an entry point hands in. */
export interface AppParts {
  /** Empty when the build was given none, in which case the app only says so. */
  apiUrl: string;
  tokenStore: TokenStore;
  DateInput: ComponentType<DateInputProps>;
  WebPage: ComponentType<WebPageProps>;
  /** Without one, the app says that reminders are unavailable. */
  push?: PushService;
  /** Without one, the app says that plans cannot be bought. */
  billing?: BillingService;
}

let installed: AppParts | undefined;

export function installParts(parts: AppParts): void {
  installed = parts;
}

export function appParts(): AppParts {
  if (!installed) throw new Error('The app was not started through createApp.');
  return installed;
}
