import type { ReceivedLetter } from '@certspar/server/test/mailbox';
import { TEST_LOGINS } from './testLogins';

export function announceLetter({ to, code }: ReceivedLetter): void {
  console.log(`Sign-in code for ${to}: ${code}`);
}

export function announceServer(url: string): void {
  const logins = TEST_LOGINS.map(({ label, email }) => `  ${label.padEnd(9)} ${email}`);
  console.log(
    [
      'Test logins (choose "Continue with a test login"):',
      ...logins,
      `Sign-in codes are printed here and listed at ${url}/dev/mailbox`,
    ].join('\n'),
  );
}
