import type { BrowserContext } from '@playwright/test';
import { startRateServer, type RateServer } from '../../test/support/rateServer';
import { test as base, isRateRequest } from './app';

/** Sends the app's requests for the provider to the stand-in. */
export const routeRates = (context: BrowserContext, server: RateServer) =>
  context.route(isRateRequest, (route) =>
    route
      .fetch({ url: server.address + new URL(route.request().url()).search, timeout: 0 })
      .then((response) => route.fulfill({ response }))
      .catch(() => route.abort().catch(() => undefined)),
  );

/** The app's `test`, with a stand-in for the rate provider. */
export const test = base.extend<{ rateServer: RateServer }>({
  async rateServer({ context, watchdog: _ }, runTest) {
    const server = await startRateServer();
    await routeRates(context, server);
    await runTest(server);
    await server.close();
  },
});
