import { connectModel } from './ai/chatCompletions';
import { modelSettingsSchema } from './ai/settings';
import { systemClock } from './calendar';
import type { ServerParts } from './context';
import { createLog } from './log';
import { connectMailer } from './mail/mailer';
import { readSettings, settingsSchema, type Environment } from './settings';

export function releaseParts(environment: Environment): ServerParts {
  const settings = readSettings(settingsSchema.extend(modelSettingsSchema.shape), environment);
  return {
    settings,
    log: createLog(settings.LOG_LEVEL),
    clock: systemClock,
    random: Math.random,
    mailer: connectMailer(settings),
    model: connectModel(settings),
  };
}
