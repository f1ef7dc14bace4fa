import { AxeBuilder } from '@axe-core/playwright';
import { expect } from './fixtures';

/** Runs in the page. */
function findLayoutFaults() {
  const controls = '[role=button], [role=tab], [role=radio], input, textarea';
  const shown = [...document.querySelectorAll('body *')].filter(
    (element) => element.checkVisibility() && !element.closest('[aria-hidden=true], svg'),
  );
  return shown.flatMap((element) => {
    const { left, right, width, height } = element.getBoundingClientRect();
    const name = element.getAttribute('aria-label') ?? element.textContent;
    if (left < -1 || right > innerWidth + 1) return `Overflows sideways: ${name}`;
    const isSmall = element.matches(controls) && Math.round(Math.min(width, height)) < 44;
    return isSmall ? `Too small to touch: ${name}` : [];
  });
}

/** Nothing overflows sideways, every control takes a thumb, and axe finds nothing serious. */
export async function expectUsable(page, name) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const barriers = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ help, nodes }) => `${help}: ${nodes[0].html}`);
  expect.soft([...barriers, ...(await page.evaluate(findLayoutFaults))], name).toEqual([]);
}
