import { onFirstUse } from '../common/onFirstUse';
import type { Settings } from '../settings';

export interface Letter {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(letter: Letter): Promise<void>;
}

// Someone is watching a spinner while this is sent.
const WAIT_MS = 8_000;

const BAD_ADDRESS_CODES = [501, 550, 551, 553];

export function connectMailer(settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>): Mailer {
  const transport = onFirstUse(async () => {
    const { createTransport } = await import('nodemailer');
    return createTransport({
      url: settings.SMTP_URL,
      connectionTimeout: WAIT_MS,
      greetingTimeout: WAIT_MS,
      socketTimeout: WAIT_MS,
    });
  });
  return {
    async send(letter) {
      await (await transport()).sendMail({ from: settings.MAIL_FROM, ...letter });
    },
  };
}

/** True when the mail server turned the address down for good, so trying again would not help. */
export function isUnknownMailbox(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && BAD_ADDRESS_CODES.includes(responseCode);
}
