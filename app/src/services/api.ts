import type { AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import { ApiError, sendRequest, unreachable } from './http';
import { bearerHeader, currentSession, renewSession, signedOut } from './session';

/** Runs `send` with the session's header, and once more with a fresh one after a 401. */
export async function withSession<Reply>(
  send: (headers: Record<string, string>) => Promise<Reply>,
): Promise<Reply> {
  const session = currentSession();
  const reply = await send(bearerHeader(session)).catch(async (error: unknown) => {
    if (!session || !(error instanceof ApiError) || error.status !== 401) throw error;
    return send(bearerHeader(await renewSession(session)));
  });
  // Whoever has signed in meanwhile must not see it, nor have its caller's next step taken for them.
  const now = currentSession();
  if (session && now && now.userId !== session.userId) throw signedOut();
  return reply;
}

interface Call extends AxiosRequestConfig {
  /** Sends nothing unless this user is the one signed in. */
  onlyAs?: string;
}

export async function callApi<Reply = void>({ onlyAs, ...config }: Call): Promise<Reply> {
  if (onlyAs && onlyAs !== currentSession()?.userId) throw signedOut();
  return withSession((headers) =>
    sendRequest<Reply>({ ...config, headers: { ...config.headers, ...headers } }),
  );
}

/** For replies that change what the device stores. A train's Wi-Fi sign-in page also answers 200. */
export async function callChecked<Reply>(schema: z.ZodType<Reply>, call: Call) {
  const checked = schema.safeParse(await callApi<unknown>(call));
  if (!checked.success) throw unreachable();
  return checked.data;
}
