import { setMaxListeners } from 'node:events';
import { databaseAccessOf, type Context, type ServerParts } from './context';
import { SetupError } from './errors';
import { FEATURES } from './features';
import type { Stop } from './features/feature';
import { createApi, type Api } from './http/createApi';
import { startJobRunner } from './jobs/runner';
import { openData } from './openData';
import { SocketHub } from './realtime/hub';

export interface CertsparServer {
  context: Context;
  /** Open for more routes until `listen` is called. */
  api: Api;
  hub: SocketHub;
  /** Starts serving and working on jobs, and returns the server's address. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

export async function createServer(parts: ServerParts): Promise<CertsparServer> {
  const { settings } = parts;
  const { url, limitMs } = databaseAccessOf(parts);
  const data = await openData(url, parts, settings.DATABASE_POOL_SIZE, limitMs);
  const shutdown = new AbortController();
  setMaxListeners(0, shutdown.signal);
  const context: Context = { ...parts, ...data.context, closing: shutdown.signal };

  const api = await createApi(context);
  for (const addRoutes of FEATURES.flatMap((feature) => feature.routes)) {
    await api.register(async (scope: Api) => addRoutes(scope, context));
  }

  const hub = new SocketHub(api.server, context);
  const realtimeStops = await Promise.all(
    FEATURES.map((feature) => feature.realtime?.(hub, context)),
  );
  let backgroundStops: Stop[] = [];

  async function close() {
    if (shutdown.signal.aborted) return;
    shutdown.abort();
    await Promise.all(realtimeStops.map((stop) => stop?.()));
    hub.close();
    await Promise.all([api.close(), ...backgroundStops.map((stop) => stop())]);
    await data.close();
  }

  async function listen() {
    const jobs = FEATURES.flatMap((feature) => feature.jobs ?? []);
    backgroundStops = await Promise.all([
      startJobRunner(context, jobs),
      ...FEATURES.flatMap((feature) => feature.background?.(context) ?? []),
    ]);
    try {
      return await api.listen({ host: settings.HOST, port: settings.PORT });
    } catch (error) {
      await close();
      const { syscall, code } = error as NodeJS.ErrnoException;
      if (!syscall) throw error;
      throw new SetupError(
        code === 'EADDRINUSE'
          ? `Port ${settings.PORT} is in use. Set PORT to a free one.`
          : `Cannot listen on ${settings.HOST}:${settings.PORT} (${code}). Check HOST and PORT.`,
      );
    }
  }

  return { context, api, hub, listen, close };
}
