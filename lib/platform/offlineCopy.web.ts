import { APP_PATH } from '@/lib/constants/appPath';
import type { WorkerRequest } from '@/types/serviceWorker';

const ANSWER_MS = 1500;
const TAKE_OVER_MS = 10_000;

// Absent at an address that is not secure, and unwanted under live reload.
const workers: ServiceWorkerContainer | undefined = __DEV__ ? undefined : navigator.serviceWorker;
const loadedBy = workers?.controller;

const tell = (worker: ServiceWorker, request: WorkerRequest, ...ports: MessagePort[]) =>
  worker.postMessage(request, ports);

const after = (ms: number) => new Promise<false>((resolve) => setTimeout(resolve, ms, false));

const controllerChange = () =>
  new Promise((changed) => workers?.addEventListener('controllerchange', changed, { once: true }));

function mayTakeOver(update: ServiceWorker): Promise<boolean> {
  const { port1, port2 } = new MessageChannel();
  const answer = new Promise<boolean>((resolve) => (port1.onmessage = ({ data }) => resolve(data)));
  tell(update, 'may-take-over', port2);
  return Promise.race([answer, after(ANSWER_MS)]);
}

/**
 * Reloads into a downloaded update, and then never resolves. It is for launch alone, when no entry can be under
 * way. A browser lets an update in by itself only once every tab has closed, which a reload never brings about.
 */
export async function takeUpdate(): Promise<void> {
  if (!workers || !loadedBy) return;
  const update = (await workers.getRegistration().catch(() => undefined))?.waiting;
  if (update && (await mayTakeOver(update))) {
    tell(update, 'take-over');
    await Promise.race([controllerChange(), after(TAKE_OVER_MS)]);
  }
  // Also true of a tab that was waiting for the ledger while another took the update.
  if (workers.controller !== loadedBy) await new Promise(() => location.reload());
}

async function comeUnderControl() {
  if (!workers) return;
  const registering = workers.register(`${APP_PATH}sw.js`);
  if (workers.controller) return void registering.catch(() => {});
  const controlled = controllerChange();
  const registration = await registering;
  // A forced reload goes round the service worker, which may serve this page only if it is of the same version.
  if (registration.active) {
    await registration.update();
    if (registration.installing || registration.waiting) return;
    tell(registration.active, 'claim');
  }
  const worker = registration.active ?? registration.waiting ?? registration.installing;
  if (!worker) return;
  const failed = new Promise<void>((resolve) =>
    worker.addEventListener('statechange', () => worker.state === 'redundant' && resolve()),
  );
  await Promise.race([controlled, failed]);
}

let control: Promise<void> | undefined;

/**
 * Stores the app for use offline. Resolves once what the page fetches from speech/ is stored too, or it is clear
 * that nothing can be; it never rejects. Start the recogniser's worker only after that.
 */
export const keepOfflineCopy = (): Promise<void> => (control ??= comeUnderControl().catch(() => {}));
