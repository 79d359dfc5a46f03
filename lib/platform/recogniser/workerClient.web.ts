import { APP_PATH } from '@/lib/constants/appPath';
import type { FromRecogniser, SpeechFiles, ToRecogniser } from '@/types/recogniser';
import type { ModelLoading, SpeechHints, Transcript } from '@/types/speech';
import { keepOfflineCopy } from '../offlineCopy';

/** A hold that has not been answered. Its messages are kept, so that a worker that starts later gets them all. */
interface Pending {
  messages: ToRecogniser[];
  onPreview(text: string): void;
  answer(transcripts: Transcript[] | null): void;
}

const pending = new Map<number, Pending>();
const listeners = new Set<() => void>();
let worker: Worker | null = null;
let loading: ModelLoading = null;
let isStarted = false;
let holds = 0;

export const modelLoading = () => loading;

export function onModelLoading(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function show(next: ModelLoading) {
  loading = next;
  listeners.forEach((listener) => listener());
}

function fail() {
  worker?.terminate();
  worker = null;
  isStarted = false;
  addEventListener('online', startRecogniser, { once: true });
  show({ phase: 'failed' });
}

function receive({ data }: MessageEvent<FromRecogniser>) {
  if (data.type === 'loading') return data.loading?.phase === 'failed' ? fail() : show(data.loading);
  if (data.type === 'preview') return pending.get(data.hold)?.onPreview(data.text);
  pending.get(data.hold)?.answer(data.transcripts);
  pending.delete(data.hold);
}

async function startWorker() {
  await keepOfflineCopy();
  const files: SpeechFiles = await (await fetch(`${APP_PATH}speech.json`)).json();
  worker = new Worker(APP_PATH + files.worker, { type: 'module' });
  worker.onmessage = receive;
  worker.onerror = fail;
  const load: ToRecogniser = { type: 'load', root: new URL(APP_PATH, location.href).href, parts: files.parts };
  for (const message of [load, ...[...pending.values()].flatMap(({ messages }) => messages)])
    worker.postMessage(message);
}

/** Loads the recogniser, unless that is done or under way. */
export function startRecogniser(): void {
  if (isStarted) return;
  isStarted = true;
  show({ phase: 'fetching', share: 0 });
  startWorker().catch(fail);
}

// Sound is never stored, so closing the page would lose what has not been decoded.
addEventListener('beforeunload', (event) => pending.size > 0 && event.preventDefault());

/** Takes a hold's sound, whether or not the recogniser is ready for it. */
export function beginDictation(hints: SpeechHints, onPreview: Pending['onPreview']) {
  const hold = ++holds;
  const messages: ToRecogniser[] = [];
  const heard = new Promise<Transcript[] | null>((answer) => pending.set(hold, { messages, onPreview, answer }));
  function send(message: ToRecogniser) {
    messages.push(message);
    worker?.postMessage(message);
  }
  startRecogniser();
  send({ type: 'begin', hold, hints });

  return {
    add: (samples: Float32Array) => send({ type: 'sound', hold, samples }),
    async finish(): Promise<Transcript[]> {
      send({ type: 'finish', hold });
      const transcripts = await heard;
      if (!transcripts) throw new Error('The recogniser failed.');
      return transcripts;
    },
    drop() {
      send({ type: 'drop', hold });
      pending.delete(hold);
    },
  };
}
