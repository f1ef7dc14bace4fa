import { identityProviderSchema } from '@certspar/core';
import { z } from 'zod';
import { generationSettingsSchema } from './ai/settings';
import { parseJson } from './common/parseJson';
import { SetupError } from './errors';

const count = z.coerce.number().int().positive();

const commaList = z.string().transform((text) => text.split(',').map((part) => part.trim()));

const addressRange = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be an IP address or a range such as 10.0.0.0/8',
);

const json = z
  .string()
  .transform(parseJson)
  .refine((value) => value !== undefined, 'must be JSON');

export const databaseUrlSchema = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host:5432/database');

/** What every server needs, whichever parts it is handed. */
export const settingsSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  DATABASE_POOL_SIZE: count.default(10),
  /** The longest that a caller waits for one statement. The app gives up after 12 s. */
  DATABASE_TIMEOUT_SECONDS: count.max(3_600).default(8),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  AUTH_SECRET: z
    .string()
    .refine(
      (secret) => /^\S{32,}$/.test(secret) && new Set(secret).size >= 10,
      'must be 32 or more random characters without spaces, such as the output of `openssl rand -hex 32`',
    ),
  ACCESS_TOKEN_SECONDS: count.default(3_600),
  REFRESH_TOKEN_DAYS: count.default(90),
  OIDC_PROVIDERS: json.pipe(z.array(identityProviderSchema)).default([]),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address'),
  CORS_ORIGINS: commaList.default([]),
  TRUSTED_PROXIES: commaList.pipe(z.array(addressRange)).default([]),
  RATE_LIMIT_FACTOR: z.coerce.number().positive().default(1),
  JOB_CONCURRENCY: count.default(10),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  ...generationSettingsSchema.shape,
});
export type Settings = z.infer<typeof settingsSchema>;

export type Environment = Record<string, string | undefined>;

/** Reads settings from environment variables, naming every one that is missing or wrong. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> {
  const given = withoutBlanks(environment);
  const result = schema.safeParse(given);
  if (result.success) return result.data;
  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in given ? `  ${path.join('.')}: ${message}` : `  ${name} is not set`;
  });
  throw new SetupError(`Check these settings (see .env.example):\n${lines.join('\n')}`);
}

/** A variable left blank in an env file counts as not set. */
export function withoutBlanks(environment: Environment): Environment {
  return Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
}
