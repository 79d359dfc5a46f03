import { expect, type Page } from '@playwright/test';

/** Waits until the screen's words are the same at two looks in a row. */
export async function untilStill(page: Page) {
  let before: string | undefined;
  const hasChanged = async () => before !== (before = await page.locator('body').innerText());
  await expect.poll(hasChanged, { intervals: [150] }).toBe(false);
}

/** Changes the device's appearance, and waits for an app that follows it to be repainted. */
export async function switchAppearance(page: Page, colorScheme: 'dark' | 'light') {
  const app = page.locator('main');
  const before = await app.evaluate((element) => getComputedStyle(element).backgroundColor);
  await page.emulateMedia({ colorScheme });
  await expect(app).not.toHaveCSS('background-color', before);
}

/** Doubles all text as a phone's setting would. The bars, the calendar and the largest figures have their caps. */
export const enlargeText = (page: Page) =>
  page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>(':is([dir=auto], input, textarea):not([data-own-size])')];
    const enlarged = texts.map((text) => {
      const { fontFamily, fontSize } = getComputedStyle(text);
      const size = parseFloat(fontSize);
      const isInBar = text.closest('h1, [role=tablist]') || /^(\d{1,2}|[A-Z][a-z]{2})$/.test(text.innerText);
      const cap = /ionicons/i.test(fontFamily) || size > 24 ? 1 : isInBar ? 1.3 : 2;
      return { text, size: size * cap };
    });
    for (const { text, size } of enlarged) {
      text.dataset.ownSize = text.style.fontSize;
      text.style.fontSize = `${size}px`;
    }
  });

export const restoreText = (page: Page) =>
  page.evaluate(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[data-own-size]')) {
      text.style.fontSize = text.dataset.ownSize!;
      delete text.dataset.ownSize;
    }
  });

/** Text that runs off the screen or out of its box, and controls too small for a thumb. */
export const layoutFaults = (page: Page) =>
  page.evaluate(() => {
    const shown = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(
        (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
      );
    const scrollsSideways = (element: HTMLElement | null): boolean =>
      !!element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    const nameOf = (element: HTMLElement) => element.ariaLabel ?? element.innerText.slice(0, 40);

    const clipped = shown('[dir=auto]:not(input, textarea)').filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      const isShortened = getComputedStyle(text).textOverflow === 'ellipsis';
      const isOutside = !scrollsSideways(text) && (left < -1 || right > innerWidth + 1);
      return isOutside || (!isShortened && text.scrollWidth > text.clientWidth + 2 && text.clientWidth > 0);
    });
    const small = shown('button, input, [role=checkbox], [role=tab], [role=radio]').filter((control) => {
      const { width, height } = control.getBoundingClientRect();
      return width > 0 && Math.min(width, height) < 43.5;
    });
    return [
      ...clipped.map((text) => `clipped: ${nameOf(text)}`),
      ...small.map((control) => `small: ${nameOf(control)}`),
    ];
  });
