import { once } from 'node:events';
import { appendFileSync, cpSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import sirv from 'sirv';
import { test as base, expect } from './app';

export const untilStored = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');

export async function goOffline(page: Page) {
  await untilStored(page);
  await page.context().setOffline(true);
}

/** A static host of the test's own, on which it can publish versions of the build, and which it can stop. */
async function startHost() {
  // Playwright cannot load these with a static import.
  const { writeServiceWorker } = await import('../../scripts/support/serviceWorker.mjs');
  const { DIST } = await import('../../scripts/support/webBuild.mjs');
  const folder = mkdtempSync(join(tmpdir(), 'voice-ledger-host-'));
  const speech = join(folder, 'speech');
  cpSync(DIST, folder, { recursive: true, filter: (path) => path !== join(DIST, 'speech') });
  mkdirSync(speech, { recursive: true });
  // Not the app's own server, whose headers a static host would lack.
  const server = createServer(sirv(folder, { dev: true, etag: true, gzip: true, single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const downloads: string[] = [];
  server.prependListener('request', ({ url }, response) =>
    response.on('finish', () => response.statusCode === 200 && downloads.push(url)),
  );

  return {
    address: `http://localhost:${server.address().port}`,
    folder,
    /** The path of each file sent in full. */
    downloads,
    /** The page says which version it is, and speech/ holds a small file for each of `samples`. */
    publish(version: string, samples: string[]) {
      cpSync(join(DIST, 'index.html'), join(folder, 'index.html'));
      appendFileSync(join(folder, 'index.html'), `<script>window.version = '${version}'</script>`);
      for (const name of readdirSync(speech)) if (name.endsWith('.sample')) rmSync(join(speech, name));
      for (const name of samples) writeFileSync(join(speech, `${name}.sample`), name);
      writeServiceWorker(folder);
    },
    async stop() {
      if (!server.listening) return;
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}

export const test = base.extend<{ host: Awaited<ReturnType<typeof startHost>> }>({
  async host({ browserName: _ }, runTest) {
    const host = await startHost();
    host.publish('one', ['model', 'worker-one']);
    await runTest(host);
    await host.stop();
    rmSync(host.folder, { recursive: true });
  },
  serviceWorkers: 'allow',
  baseURL: ({ host }, runTest) => runTest(host.address),
});

/** Fetches samples as the recogniser fetches its files, from a worker, and gives what each holds. */
export const fetchSamples = (page: Page, names: string[]) =>
  page.evaluate(
    (addresses) =>
      new Promise((resolve) => {
        const script = `Promise.all(${JSON.stringify(addresses)}.map((address) =>
          fetch(address, { cache: 'no-store' }).then((response) => response.text(), () => null))).then(postMessage)`;
        new Worker(URL.createObjectURL(new Blob([script]))).onmessage = ({ data }) => resolve(data);
      }),
    names.map((name) => new URL(`speech/${name}.sample`, page.url()).href),
  );

export const storedSamples = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = (await Promise.all(stores.map((store) => store.keys()))).flat();
    return requests.flatMap(({ url }) => /([^/]+)\.sample/.exec(url)?.[1] ?? []).sort();
  });

/** Looks for an update, and gives how its download ended: 'installed', or 'redundant' if it was refused. */
export const downloadUpdate = (page: Page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    const update = registration.installing ?? registration.waiting;
    while (update?.state === 'installing') await new Promise((changed) => (update.onstatechange = changed));
    return update?.state ?? 'redundant';
  });
