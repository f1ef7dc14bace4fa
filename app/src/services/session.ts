import { idSchema, tokensSchema, type Tokens } from '@certspar/core';
import type { z } from 'zod';
import { appParts } from '../config/parts';
import { ApiError, hasErrorCode, sendRequest } from './http';

const KEY = 'certspar.session';

const sessionSchema = tokensSchema.extend({ userId: idSchema });
type Session = z.infer<typeof sessionSchema>;

let current: Session | null = null;
let renewal: { of: Session; outcome: Promise<Session> } | undefined;
let expiryListener: (() => void) | undefined;

export const signedOut = () => new ApiError(401, 'unauthorized', 'Sign in to continue.');

export function currentSession(): Session | null {
  return current;
}

export function onSessionExpired(listener: () => void): void {
  expiryListener = listener;
}

export async function restoreSession(): Promise<void> {
  const stored = await appParts().tokenStore.read(KEY);
  current = stored ? sessionSchema.parse(JSON.parse(stored)) : null;
}

/** Takes effect at once. If the device cannot store it, it still holds until the app is closed. */
export async function keepSession(session: Session | null): Promise<void> {
  current = session;
  const { tokenStore } = appParts();
  const saving = session ? tokenStore.write(KEY, JSON.stringify(session)) : tokenStore.clear(KEY);
  await saving.catch(() => {});
}

async function refresh(stale: Session): Promise<Session> {
  try {
    const data = { refreshToken: stale.refreshToken };
    const tokens = await sendRequest<Tokens>({ method: 'POST', url: '/v1/auth/refresh', data });
    if (current !== stale) throw signedOut();
    const renewed = { ...stale, ...tokens };
    await keepSession(renewed);
    return renewed;
  } catch (error) {
    // Only the server's own no ends a session. A lost reply leaves it to be tried again.
    if (hasErrorCode(error, 'unauthorized') && current === stale) {
      await keepSession(null);
      expiryListener?.();
    }
    throw error;
  } finally {
    if (renewal?.of === stale) renewal = undefined;
  }
}

/** Replaces a session that the server turned down. Every caller that held it shares one refresh. */
export async function renewSession(stale: Session): Promise<Session> {
  if (current?.userId !== stale.userId) throw signedOut();
  if (current !== stale) return current;
  if (renewal?.of !== stale) renewal = { of: stale, outcome: refresh(stale) };
  return renewal.outcome;
}

export function bearerHeader(session: Session | null): Record<string, string> {
  return session ? { Authorization: `Bearer ${session.accessToken}` } : {};
}
