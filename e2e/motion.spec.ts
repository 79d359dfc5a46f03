import { expect, test } from './support/app';
import { button } from './support/ledger';

for (const [reducedMotion, eased] of [
  ['no-preference', ['opacity', 'transform']],
  ['reduce', []],
] as const) {
  test(`a sheet comes into view, easing ${eased.join(' and ') || 'nothing'}, with motion set to ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/');
    await page.evaluate(`eased = [], addEventListener('transitionend', (event) => eased.push(event.propertyName))`);
    await button(page, 'Create your first trip').click();
    await expect(button(page, 'Save')).toBeInViewport({ ratio: 1 });
    await expect.poll(() => page.evaluate('eased.sort()')).toEqual(eased);
  });
}
