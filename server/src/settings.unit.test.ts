import { expect, it } from 'vitest';
import { readSettings, settingsSchema } from './settings';

const SOUND = {
  DATABASE_URL: 'postgres://db.example/certspar',
  AUTH_SECRET: '0123456789abcdef0123456789abcdef',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@certspar.example',
};

it('falls back to its defaults for blank variables', () => {
  expect(readSettings(settingsSchema, { ...SOUND, PORT: '' })).toMatchObject({
    PORT: 4000,
    HOST: '127.0.0.1',
  });
});

it.each([
  [{ DATABASE_URL: '' }, 'DATABASE_URL is not set'],
  [{ AUTH_SECRET: 'x'.repeat(40) }, 'AUTH_SECRET: must be 32 or more random characters'],
  [{ OIDC_PROVIDERS: '[{' }, 'OIDC_PROVIDERS: must be JSON'],
  [{ PORT: 'eighty' }, 'PORT:'],
])('names what is wrong with %j', (change, message) => {
  expect(() => readSettings(settingsSchema, { ...SOUND, ...change })).toThrow(message);
});
