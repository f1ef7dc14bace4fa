import { randomUUID } from 'node:crypto';
import { button, expect, tab } from './fixtures';
import { look } from './look';

export async function latestCode(world) {
  const mailbox = await world.api.get('/dev/mailbox');
  return mailbox.body.match(/(\d{6}) is your Certspar code/)[1];
}

/** From the Sign up or Sign in screen, with the code that the mailbox page shows. */
export async function enterByEmail(world, page, email = `${randomUUID().slice(0, 8)}@example.com`) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await look(page, 'sign-in');
  await button(page, 'Send code').click();
  const codeBox = page.getByRole('textbox', { name: 'Sign-in code' });
  await expect(codeBox).toBeVisible();
  await codeBox.fill(await latestCode(world));
  await look(page, 'sign-in-code');
  await button(page, 'Continue').click();
  return email;
}

export async function finishOnboarding(page) {
  await button(page, /^Target certification/).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Search certifications').fill('security+');
  await look(page, 'certification-sheet');
  await button(sheet, /SY0-701/).click();
  await look(page, 'onboarding');
  await button(page, 'Start studying').click();
  await expect(tab(page, 'Home')).toHaveAttribute('aria-selected', 'true');
}
