import { connectModel } from './ai/chatCompletions';
import { modelSettingsSchema } from './ai/settings';
import { systemClock } from './calendar';
import { createServer } from './createServer';
import { createLog } from './log';
import { connectMailer } from './mail/mailer';
import { closeOnSignal, runProgram } from './runProgram';
import { readSettings, settingsSchema } from './settings';

await runProgram(async () => {
  const settings = readSettings(settingsSchema.extend(modelSettingsSchema.shape), process.env);
  const server = await createServer({
    settings,
    log: createLog(settings.LOG_LEVEL),
    clock: systemClock,
    random: Math.random,
    mailer: connectMailer(settings),
    model: connectModel(settings),
  });
  closeOnSignal(server.close);
  await server.listen();
});
