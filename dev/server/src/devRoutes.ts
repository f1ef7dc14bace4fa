import { certIdSchema, instantSchema, planSchema, profileSchema } from '@certspar/core';
import { isTimezone } from '@certspar/server/calendar';
import type { CertsparServer } from '@certspar/server/createServer';
import { FEATURES } from '@certspar/server/features/index';
import { runWeeklyJobs } from '@certspar/server/jobs/job';
import { requireActiveCertification } from '@certspar/server/services/catalog/lookup';
import { signInNewLearner } from '@certspar/server/test/learners';
import type { Mailbox } from '@certspar/server/test/mailbox';
import escapeHtml from 'escape-html';
import { z } from 'zod';
import { htmlPage } from './htmlPage';
import { awaitSampleBank } from './samples/banks';
import type { SettableClock } from './settableClock';

const loginSchema = z.object({
  certId: certIdSchema,
  plan: planSchema.default('free'),
  timezone: z.string().refine(isTimezone, 'This is not a time zone.').default('UTC'),
  role: z.enum(['learner', 'operator']).default('learner'),
  displayName: profileSchema.shape.displayName.exactOptional(),
});

function mailboxPage({ letters }: Mailbox): string {
  const cards = letters.map(
    ({ to, subject }) =>
      `<div class="card"><strong>${escapeHtml(subject)}</strong> To ${escapeHtml(to)}</div>`,
  );
  const reload = '<meta http-equiv="refresh" content="5">';
  return htmlPage('Mailbox', reload + (cards.join('') || '<p>Sign-in codes appear here.</p>'));
}

interface StandIns {
  clock: SettableClock;
  mailbox: Mailbox;
  hasSampleBanks: boolean;
}

export function addDevRoutes(
  { api, context }: CertsparServer,
  { clock, mailbox, hasSampleBanks }: StandIns,
): void {
  const config = { access: 'guest', perMinute: 100_000 } as const;

  api.post('/dev/logins', { config, schema: { body: loginSchema } }, async ({ body }) => {
    const { certId, ...fields } = body;
    await requireActiveCertification(context.db, certId);
    if (hasSampleBanks) await awaitSampleBank(context, certId);
    const signedIn = await signInNewLearner(context, {
      ...fields,
      targetCertId: certId,
      planInterval: fields.plan === 'free' ? null : 'month',
    });
    return { userId: signedIn.user.id, ...signedIn };
  });

  api.post(
    '/dev/clock',
    { config, schema: { body: z.object({ now: instantSchema }) } },
    async ({ body }) => {
      await clock.moveTo(context, new Date(body.now));
      return { now: clock.now() };
    },
  );

  api.post('/dev/jobs/weekly', { config }, () => runWeeklyJobs(context, FEATURES));

  api.get('/dev/mailbox', { config }, (_, reply) =>
    reply.type('text/html').send(mailboxPage(mailbox)),
  );
}
