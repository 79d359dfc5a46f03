import type { SpeechAdapter } from '@/types/speech';
import { findBuiltInLocale, listenBuiltIn } from './recogniser/builtIn.web';
import { canRunBundled, listenBundled, prepareBundled } from './recogniser/bundled.web';
import { modelLoading, onModelLoading, startRecogniser } from './recogniser/workerClient.web';

/** A browser that does not say at once that it has a model is taken to have none. */
const ANSWER_MS = 1000;

let builtInLocale: Promise<string | undefined> | undefined;
let locale: string | undefined;
let session: { stop?(): void; abort(): void } | null = null;

/** The browser's own recogniser where its model is on the device already, and otherwise the one that ships with the app. */
export const speech: SpeechAdapter = {
  // Permission is left out: the browser asks when the microphone first opens.
  async status() {
    builtInLocale ??= Promise.race([
      findBuiltInLocale(),
      new Promise<undefined>((none) => setTimeout(none, ANSWER_MS)),
    ]);
    locale = await builtInLocale;
    if (locale) return 'ready';
    if (!canRunBundled()) return 'unavailable';
    prepareBundled();
    return 'ready';
  },

  requestPermission: async () => undefined,
  downloadModel: async () => startRecogniser(),
  openSettings: null,
  loading: modelLoading,
  onLoading: onModelLoading,

  listen(hints, listener) {
    session = locale ? listenBuiltIn(locale, listener) : { abort: listenBundled(hints, listener) };
  },

  stop: () => session?.stop?.(),
  abort: () => session?.abort(),
};
