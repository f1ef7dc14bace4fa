import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { SignedIn } from '@certspar/core';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { API_URL_MARK, PREVIEW_FOLDER } from './exportPreview';

/** Serves the built app on a free port, pointed at whichever server `apiUrl` names at the time. */
export async function startPreview(apiUrl: () => string) {
  const site = Fastify({ forceCloseConnections: true });
  await site.register(fastifyStatic, { root: PREVIEW_FOLDER });
  site.setNotFoundHandler((_, reply) => reply.sendFile('index.html'));

  const files = await readdir(PREVIEW_FOLDER, { recursive: true });
  for (const file of files.filter((name) => name.endsWith('.js'))) {
    const script = await readFile(join(PREVIEW_FOLDER, file), 'utf8');
    site.get(`/${file}`, (_, reply) =>
      reply.type('text/javascript; charset=utf-8').send(script.replaceAll(API_URL_MARK, apiUrl())),
    );
  }

  const url = await site.listen({ host: '127.0.0.1', port: 0 });
  return { url, close: () => site.close() };
}

/** What a browser holds once someone has signed in, in the form that Playwright starts from. */
export function signedInStorage(origin: string, { user, accessToken, refreshToken }: SignedIn) {
  const stored = {
    'certspar.session': { userId: user.id, accessToken, refreshToken },
    'certspar.account': { version: 1, state: { user, hasExpired: false } },
  };
  const localStorage = Object.entries(stored).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
