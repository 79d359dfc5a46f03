import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { installClock } from './clock';
import { installSpeech } from './speech';

export { expect };

export const RATES_ADDRESS = 'https://api.frankfurter.dev/v2/rates';

/** For `page.route(isRateRequest, ...)`. A spec's own route wins over the refusal below. */
export const isRateRequest = (url: URL) => url.origin + url.pathname === RATES_ADDRESS;

/** Every test fails on an uncaught page error, or on any outside request but the one for rates. */
export const test = base.extend<{ watchdog: void; isSpeechScripted: boolean; scriptedSpeech: void }>({
  // Loading the real recogniser would add seconds to every test that opens a trip.
  isSpeechScripted: [true, { option: true }],
  scriptedSpeech: [
    async ({ context, isSpeechScripted }, runTest) => {
      if (isSpeechScripted) await Promise.all([installSpeech(context), installClock(context)]);
      await runTest();
    },
    { auto: true },
  ],
  watchdog: [
    async ({ context, baseURL }, runTest) => {
      const isOutside = (url: URL) => /^(http|ws)s?:$/.test(url.protocol) && url.host !== new URL(baseURL!).host;
      const faults: string[] = [];
      const watch = (address: string) => {
        const url = new URL(address);
        if (isOutside(url) && !isRateRequest(url)) faults.push(`Outside request: ${address}`);
      };

      context.on('weberror', (failure) => faults.push(`Page error: ${failure.error().stack || failure.error()}`));
      context.on('request', (request) => watch(request.url()));
      context.on('page', (page) => page.on('websocket', (socket) => watch(socket.url())));
      await context.route(isOutside, (route) => route.abort('internetdisconnected'));

      await runTest();

      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

/** Each axe-core violation on the page as it stands, with its rule and element. */
export async function axeViolations(page: Page, runOnly?: string[]) {
  // The app has no frames, so axe needs no second page in which to join their results.
  const axe = new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...(runOnly && { runOnly }) });
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`),
  );
}

export const expectAccessible = async (page: Page) => expect(await axeViolations(page)).toEqual([]);
