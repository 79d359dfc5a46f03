// The recogniser is tens of megabytes, so it is kept as the page fetches it, and not ahead of time.
import { CacheFirst } from 'workbox-strategies';
import type { WorkerRequest } from '@/types/serviceWorker';

declare const self: ServiceWorkerGlobalScope;
/** Filled in by the build. Each name holds a hash of its content, so all versions share one cache. */
declare const SPEECH_FILES: string[];

const { scope } = self.registration;
const cacheName = `speech-${scope}`;
const addresses = SPEECH_FILES.map((file) => new URL(file, scope).href);

// Many hosts answer for a missing file with the app's page.
const isTheFile = ({ status, headers }: Response) => status === 200 && !headers.get('Content-Type')?.includes('html');

const strategy = new CacheFirst({
  cacheName,
  matchOptions: { ignoreVary: true },
  plugins: [
    {
      cacheWillUpdate: async ({ response }) => (isTheFile(response) ? response : null),
      // An update that was fetched before speech was first used now needs its own files too.
      async cacheDidUpdate() {
        const { installing, waiting } = self.registration;
        for (const update of [installing, waiting]) update?.postMessage('fetch-speech' satisfies WorkerRequest);
      },
    },
  ],
});

export const isSpeechFile = (address: string) => addresses.includes(address);

/** Answers as the bytes arrive. The lock lasts until they are stored, so no two versions download one file. */
function fetchOnce(request: Request, event: ExtendableEvent, answer: (response: Promise<Response>) => void) {
  return navigator.locks.request(request.url, async () => {
    const [response, stored] = strategy.handleAll({ request, event });
    answer(response);
    await stored;
  });
}

export const serveSpeech = ({ request, event }: { request: Request; event: ExtendableEvent }) =>
  new Promise<Response>((answer) => event.waitUntil(fetchOnce(request, event, answer)));

const keptAddresses = async () => (await (await caches.open(cacheName)).keys()).map(({ url }) => url);

/** This version's files that are not here, for someone who has used speech with any version. */
async function missingAddresses() {
  const kept = await keptAddresses();
  return kept.length === 0 ? [] : addresses.filter((address) => !kept.includes(address));
}

/** Fails unless all are stored, which keeps an update from installing without them. */
export async function fetchSpeechIfUsed(event: ExtendableEvent) {
  // Nobody reads the answer, and an unread one would be held in memory.
  const discard = (response: Promise<Response>) => void response.then(({ body }) => body?.cancel());
  for (const address of await missingAddresses()) await fetchOnce(new Request(address), event, discard);
  const missing = await missingAddresses();
  if (missing.length > 0) throw new Error(`Could not store ${missing.join(', ')}`);
}

/** Nothing is missing, and no download keeps the old version's worker busy. */
export async function isSpeechSettled() {
  const { held = [] } = await navigator.locks.query();
  return !held.some(({ name }) => name?.startsWith(scope)) && (await missingAddresses()).length === 0;
}

export async function dropOutdatedSpeech() {
  const cache = await caches.open(cacheName);
  for (const request of await cache.keys()) if (!isSpeechFile(request.url)) await cache.delete(request);
}
