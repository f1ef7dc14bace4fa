import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import type { Letter } from '../src/mail/mailer';

export interface ReceivedLetter extends Letter {
  code: string | undefined;
}

/** A real SMTP server on loopback that keeps what it is sent, newest first. */
export async function startMailbox(onLetter?: (letter: ReceivedLetter) => void, port = 0) {
  const letters: ReceivedLetter[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _, done) =>
      done(address === 'nobody@certspar.invalid' ? new Error('No such mailbox') : undefined),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        const letter = { to, subject, text, code: text.match(/\b\d{6}\b/)?.[0] };
        letters.unshift(letter);
        onLetter?.(letter);
        done();
      }, done);
    },
  });
  // A sender that hangs up early is no fault of the mailbox.
  smtp.on('error', () => {});
  const listener = smtp.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    letters,
    codeFor: (email: string) => letters.find(({ to }) => to === email)?.code,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type Mailbox = Awaited<ReturnType<typeof startMailbox>>;
