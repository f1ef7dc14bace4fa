import { connectModel } from '@certspar/server/ai/chatCompletions';
import { modelSettingsSchema } from '@certspar/server/ai/settings';
import { createServer } from '@certspar/server/createServer';
import { createLog } from '@certspar/server/log';
import { connectMailer } from '@certspar/server/mail/mailer';
import {
  readSettings,
  settingsSchema,
  withoutBlanks,
  type Environment,
} from '@certspar/server/settings';
import { DEV_SECRET } from '@certspar/server/test/devSecret';
import { startMailbox, type ReceivedLetter } from '@certspar/server/test/mailbox';
import { createLocalBilling } from './billing/localBilling';
import { prepareDevDatabase } from './devDatabase';
import { addDevRoutes } from './devRoutes';
import { startIdentityProvider } from './identityProvider';
import { createFixedModel } from './model/fixedModel';
import { seedBanks } from './samples/banks';
import { seedCommunity } from './samples/community';
import { seedSampleLearners } from './samples/learners';
import { seedSeasons } from './samples/seasons';
import { SettableClock } from './settableClock';
import { startSparringPartner } from './sparring/partner';
import { seedTestLogins } from './testLogins';

// Anyone can read this secret, so it is one that a release refuses.
const devSettingsSchema = settingsSchema.extend({
  AUTH_SECRET: settingsSchema.shape.AUTH_SECRET.default(DEV_SECRET),
});

const DEV_DEFAULTS = {
  MAIL_FROM: 'Certspar <hello@certspar.test>',
  CORS_ORIGINS: 'http://localhost:8081,http://127.0.0.1:8081',
  LOG_LEVEL: 'warn',
};

// The stand-in model costs nothing, so someone who tries every certification is never stopped.
const STAND_IN_LIMITS = { AI_DAILY_CALLS: '1000000', GUEST_BANKS_PER_HOUR: '1000' };

interface DevServerOptions {
  /** The name by which the app reaches this machine. */
  publicHost?: string;
  onLetter?: (letter: ReceivedLetter) => void;
}

/** The real server, handed its stand-ins. */
export async function startDevServer(variables: Environment, options: DevServerOptions = {}) {
  const { publicHost = '127.0.0.1', onLetter } = options;
  const environment: Environment = { ...DEV_DEFAULTS, ...withoutBlanks(variables) };
  const databaseUrl = await prepareDevDatabase(environment);
  const mailbox = await startMailbox(onLetter);
  const identity = await startIdentityProvider(environment.HOST ?? '127.0.0.1', publicHost);
  const hasRealModel = Boolean(environment.AI_BASE_URL);
  const settings = readSettings(devSettingsSchema, {
    ...(!hasRealModel && STAND_IN_LIMITS),
    ...environment,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.url,
  });
  settings.OIDC_PROVIDERS.push(identity.provider);

  const clock = new SettableClock();
  const billing = createLocalBilling();
  const server = await createServer({
    settings,
    clock,
    log: createLog(settings.LOG_LEVEL),
    random: Math.random,
    mailer: connectMailer(settings),
    model: hasRealModel
      ? connectModel(readSettings(modelSettingsSchema, environment))
      : createFixedModel(),
    billingVerifier: billing.verifier,
  });
  const { context } = server;

  await clock.follow(context);
  await billing.attach(server);
  const hasSamples = environment.SAMPLES !== 'off';
  // A real model costs money, so it writes only for certifications that someone opens.
  const hasSampleBanks = hasSamples && !hasRealModel;
  addDevRoutes(server, { clock, mailbox, hasSampleBanks });
  await seedTestLogins(context.db);
  if (hasSamples) {
    if (hasSampleBanks) await seedBanks(context);
    const learners = await seedSampleLearners(context.db);
    await seedSeasons(context, learners);
    await seedCommunity(context, learners);
  }

  const url = `http://${publicHost}:${new URL(await server.listen()).port}`;
  const sparring = environment.SPARRING === 'off' ? undefined : startSparringPartner(context, url);

  async function close() {
    await sparring?.stop();
    await server.close();
    await mailbox.close();
    identity.close();
  }

  return { url, context, mailbox, close };
}
