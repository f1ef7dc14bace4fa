import { findChromium } from '@certspar/dev-server/preview/findChromium';
import { signedInStorage, startPreview } from '@certspar/dev-server/preview/startPreview';
import { startDevServer } from '@certspar/dev-server/startDevServer';
import { createClient } from '@certspar/server/test/client';
import { createScratchDatabase } from '@certspar/server/test/databases';
import { CERT_ID } from '@certspar/server/test/learners';
import { test as base, expect } from '@playwright/test';

// Chromium's own notes on calls that a test made fail on purpose.
const NETWORK_NOISE = /Failed to load resource|WebSocket (connection|is closed)/;

export const test = base.extend({
  /** Settings for the dev server. A file that changes them gets a server of its own. */
  serverEnv: [
    { SPARRING: 'off', SAMPLES: 'off' },
    { scope: 'worker', option: true },
  ],

  launchOptions: [
    // With no graphics card, emulating one costs more than the pages do.
    ({ launchOptions }, provide) =>
      provide({ ...launchOptions, executablePath: findChromium(), args: ['--disable-gpu'] }),
    { scope: 'worker' },
  ],

  /** A dev server on a database of its own, and the app beside it. */
  world: [
    async ({ serverEnv }, provide) => {
      const database = await createScratchDatabase();
      const world = {
        /** What pages loaded from now on call. A test may point it at a proxy. */
        apiUrl: '',
        async restartServer() {
          await world.server.close();
          await start(new URL(world.server.url).port);
        },
        /** A new, onboarded learner, with a client that calls the API as them. */
        async learner(fields = {}) {
          const { body } = await world.api.post('/dev/logins', { certId: CERT_ID, ...fields });
          return { ...body, ...createClient(world.server.url, body.accessToken) };
        },
        /** Moves the server's calendar and these pages' clocks. Both run on from there. */
        async setNow(moment, ...pages) {
          await world.api.post('/dev/clock', { now: new Date(moment).toISOString() });
          for (const page of pages) await page.clock.setSystemTime(moment);
        },
      };
      const preview = await startPreview(() => world.apiUrl);
      async function start(PORT) {
        const env = { DATABASE_URL: database.url, PORT, CORS_ORIGINS: preview.url, ...serverEnv };
        world.server = await startDevServer({ RATE_LIMIT_FACTOR: '100', ...env });
      }
      await start('0');
      await provide(
        Object.assign(world, { appUrl: preview.url, api: createClient(world.server.url) }),
      );
      await preview.close();
      await world.server.close();
      await database.drop();
    },
    { scope: 'worker' },
  ],

  /** Opens the app in a phone-sized browser of its own, as a learner or else as a guest. */
  phone: async ({ browser, world }, provide) => {
    world.apiUrl = world.server.url;
    await world.setNow(Date.now());
    const contexts = [];
    const complaints = [];

    await provide(async (learner, { path = '/', ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: world.appUrl,
        viewport: { width: 390, height: 844 },
        hasTouch: true,
        timezoneId: learner?.user.timezone ?? 'UTC',
        storageState: learner ? signedInStorage(world.appUrl, learner) : undefined,
        ...options,
      });
      contexts.push(context);
      const now = world.server.context.clock.now();
      if (Math.abs(now.getTime() - Date.now()) > 60_000) await context.clock.setSystemTime(now);
      const page = await context.newPage();
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (message) => {
        const isComplaint = ['error', 'warning'].includes(message.type());
        if (isComplaint && !NETWORK_NOISE.test(message.text())) complaints.push(message.text());
      });
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(complaints, 'the console stays clean').toEqual([]);
  },
});

export { expect };

/** A string must be the whole name. */
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const tab = (page, name) => page.getByRole('tab', { name });

/** Text on the screen that is showing. Covered screens stay in the page, hidden only from readers. */
export const text = (page, words) =>
  page.getByText(words).and(page.locator(':visible:not([aria-hidden="true"] *)'));
