import type { Page } from '@playwright/test';

/** Doubles all text as a phone's setting would. The bars, the calendar and the largest figures have their caps. */
export const enlargeText = (page: Page) =>
  page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')].filter(
      (text) => !text.dataset.enlarged,
    );
    const sizes = texts.map((text) => parseFloat(getComputedStyle(text).fontSize));
    texts.forEach((text, index) => {
      const isIcon = /ionicons/i.test(getComputedStyle(text).fontFamily);
      const isInBar = text.closest('h1, [role=tablist]') || /^(\d{1,2}|[A-Z][a-z]{2})$/.test(text.innerText);
      const cap = isIcon || sizes[index] > 24 ? 1 : isInBar ? 1.3 : 2;
      text.style.fontSize = `${sizes[index] * cap}px`;
      text.dataset.enlarged = 'true';
    });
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
