import { join } from 'node:path';

/** Saves a picture of the page when SCREENSHOTS names a folder. */
export async function look(page, name) {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  await page.waitForTimeout(400);
  await page.screenshot({ path: join(folder, `${name}.png`) });
}
