// The recogniser's own thread. Sound comes in and words go out; its only requests are for its own files.
// eslint-disable-next-line import/no-unresolved -- linked in by scripts/speech/build.ts
import * as onnx from 'onnxruntime-web';
import { Dictation } from '@/lib/domain/recogniser/dictation';
import type { FromRecogniser, SpeechFiles, ToRecogniser } from '@/types/recogniser';
import type { SpeechHints } from '@/types/speech';
import { loadRecogniser } from './moonshine';

const PROGRESS_STEP = 0.02;
/** Only an isolated page can share memory between threads. One core is the interface's, and a fourth gains nothing. */
const THREADS = crossOriginIsolated ? Math.max(1, Math.min(3, navigator.hardwareConcurrency - 1)) : 1;

const holds = new Map<number, { dictation: Dictation; hints: SpeechHints }>();
let recogniserFor: Awaited<ReturnType<typeof loadRecogniser>> | undefined;
let isWorking = false;

const send = (message: FromRecogniser) => postMessage(message);

/** Lets waiting messages in. A timer would be slowed in a hidden tab. */
const { port1, port2 } = new MessageChannel();
const breathe = () =>
  new Promise<void>((resolve) => {
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });

async function load(root: string, parts: SpeechFiles['parts']) {
  const total = Object.values(parts).reduce((sum, { bytes }) => sum + bytes, 0);
  let fetched = 0;
  let shown = 0;

  async function download({ address, bytes }: SpeechFiles['parts']['runtime']) {
    const file = new Uint8Array(bytes);
    const reader = (await fetch(new URL(address, root))).body?.getReader();
    let length = 0;
    for (let chunk = await reader?.read(); chunk?.value; chunk = await reader?.read()) {
      file.set(chunk.value, length);
      length += chunk.value.length;
      fetched += chunk.value.length;
      const share = fetched / total;
      if (share >= Math.min(1, shown + PROGRESS_STEP))
        send({ type: 'loading', loading: { phase: 'fetching', share: (shown = share) } });
    }
    if (length !== bytes) throw new Error(`${address} is not whole.`);
    return file;
  }

  const [runtime, encoder, decoder, vocabulary] = await Promise.all([
    download(parts.runtime),
    download(parts.encoder),
    download(parts.decoder),
    download(parts.vocabulary),
  ]);
  const files = { runtime, encoder, decoder, vocabulary: JSON.parse(new TextDecoder().decode(vocabulary)) };
  recogniserFor = await loadRecogniser(onnx, files, THREADS);
}

/** Gives the oldest hold that needs it one decoding. False if none does. */
async function takeTurn(): Promise<boolean> {
  for (const [hold, { dictation, hints }] of holds) {
    try {
      const { transcripts } = dictation;
      if (dictation.isFinished && transcripts) {
        holds.delete(hold);
        send({ type: 'heard', hold, transcripts });
      } else if (recogniserFor && dictation.isDue) {
        const text = await dictation.decode(recogniserFor(hints), breathe);
        if (text) send({ type: 'preview', hold, text });
        return true;
      }
    } catch {
      holds.delete(hold);
      send({ type: 'heard', hold, transcripts: null });
    }
  }
  return false;
}

async function work() {
  if (isWorking) return;
  isWorking = true;
  // Sound that queued up behind a long step comes in first.
  do await breathe();
  while (await takeTurn());
  isWorking = false;
}

onmessage = async ({ data }: MessageEvent<ToRecogniser>) => {
  if (data.type === 'load') {
    const loading = await load(data.root, data.parts).then(
      () => null,
      () => ({ phase: 'failed' as const }),
    );
    send({ type: 'loading', loading });
  } else if (data.type === 'begin') {
    holds.set(data.hold, { dictation: new Dictation(), hints: data.hints });
  } else if (data.type === 'sound') {
    holds.get(data.hold)?.dictation.add(data.samples);
  } else {
    const dictation = holds.get(data.hold)?.dictation;
    if (dictation) dictation.isFinished = true;
    if (data.type === 'drop') holds.delete(data.hold);
  }
  void work();
};
