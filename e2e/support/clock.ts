import type { BrowserContext, Page } from '@playwright/test';

const withFakeClock = new WeakSet<BrowserContext>();

/** Gives the context a clock that runs as usual, and that `passTime` can put forward. */
export async function installClock(context: BrowserContext) {
  await context.clock.install();
  withFakeClock.add(context);
}

/** Takes no time on the fake clock. Benchmarks and real sound keep the real one, and wait. */
export const passTime = (page: Page, milliseconds: number) =>
  withFakeClock.has(page.context()) ? page.clock.fastForward(milliseconds) : page.waitForTimeout(milliseconds);
