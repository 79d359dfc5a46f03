import { PrecacheController, PrecacheRoute, type PrecacheEntry } from 'workbox-precaching';
import { registerRoute } from 'workbox-routing';
import type { WorkerRequest } from '@/types/serviceWorker';
import { dropOutdatedSpeech, fetchSpeechIfUsed, isSpeechFile, isSpeechSettled, serveSpeech } from './speechFiles';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. */
declare const APP_FILES: PrecacheEntry[];
declare const ISOLATION_HEADER: [name: string, value: string];

/** A static host does not send that header, so the page gets it here. */
function isolated(response: Response): Response {
  const copy = new Response(response.body, response);
  copy.headers.set(...ISOLATION_HEADER);
  return copy;
}

const app = new PrecacheController({
  plugins: [
    // Workbox would download again what the page has just loaded. Asking whether it has changed is enough.
    { requestWillFetch: async ({ request }) => new Request(request, { cache: 'no-cache' }) },
    {
      handlerWillRespond: async ({ request, response }) =>
        request.mode === 'navigate' ? isolated(response) : response,
    },
  ],
});
app.addToCacheList(APP_FILES);
registerRoute(new PrecacheRoute(app, { ignoreURLParametersMatching: [/.*/] }));
registerRoute(({ url }) => isSpeechFile(url.href), serveSpeech);

self.addEventListener('install', (event) => event.waitUntil(app.install(event).then(() => fetchSpeechIfUsed(event))));

self.addEventListener('activate', (event) => {
  // A still newer version may be filling the same caches. It will clear them in its turn.
  const clearing = self.registration.installing ? [] : [app.activate(event), dropOutdatedSpeech()];
  event.waitUntil(Promise.all([...clearing, self.clients.claim()]));
});

async function mayTakeOver(): Promise<boolean> {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tabs = windows.filter(({ url }) => url.startsWith(self.registration.scope));
  return tabs.length <= 1 && isSpeechSettled();
}

const ANSWERS: Record<WorkerRequest, (event: ExtendableMessageEvent) => Promise<unknown>> = {
  claim: () => self.clients.claim(),
  'fetch-speech': fetchSpeechIfUsed,
  'take-over': () => self.skipWaiting(),
  async 'may-take-over'(event) {
    event.ports[0]?.postMessage(await mayTakeOver());
    // If that was what held it back, the next launch can go ahead.
    await fetchSpeechIfUsed(event);
  },
};

self.addEventListener('message', (event) => event.waitUntil(ANSWERS[event.data as WorkerRequest](event)));
