import { Refusal } from '@/lib/domain/errors';
import { rankEnglishLocales } from '@/lib/domain/hold/englishLocales';
import type { SpeechDoor, SpeechEvent, SpeechFault } from '@/types/speech';
import { askForMicrophone, watchLevel } from './speechLevel.web';

interface Recognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  onresult: ((event: SpeechRecognitionEvent) => void) | null;
  onerror: ((event: SpeechRecognitionErrorEvent) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

type ModelQuery = { langs: string[]; processLocally: true };

const BEST_FIRST = ['available', 'downloading', 'downloadable'] as const;
type Availability = (typeof BEST_FIRST)[number];

interface RecognitionClass {
  new (): Recognition;
  /** Only browsers that can recognise on the device have these two. The others would use a server. */
  available?(query: ModelQuery): Promise<Availability | 'unavailable'>;
  install?(query: ModelQuery): Promise<boolean>;
}

const FAULTS: Record<string, SpeechFault | undefined> = {
  'no-speech': 'silence',
  'not-allowed': 'denied',
  'audio-capture': 'noMicrophone',
  'service-not-allowed': 'unavailable',
  'language-not-supported': 'unavailable',
};

function recognitionClass(): RecognitionClass | undefined {
  const browser = globalThis as { SpeechRecognition?: RecognitionClass; webkitSpeechRecognition?: RecognitionClass };
  const found = browser.SpeechRecognition ?? browser.webkitSpeechRecognition;
  // Chromium without the browser around it, such as its headless shell, kills a page that calls its `available`.
  const isBareChromium = navigator.vendor === 'Google Inc.' && !('chrome' in browser);
  return isBareChromium && String(found?.available).includes('[native code]') ? undefined : found;
}

const queryFor = (locale: string): ModelQuery => ({ langs: [locale], processLocally: true });

let model: { locale: string; availability: Availability } | null = null;
let session: { recognition: Recognition; stopMeter(): void } | null = null;

async function findModel(): Promise<typeof model> {
  const locales = rankEnglishLocales([...navigator.languages, 'en-US'], navigator.languages);
  const answers = await Promise.allSettled(locales.map((locale) => recognitionClass()?.available?.(queryFor(locale))));
  for (const availability of BEST_FIRST) {
    const locale = locales[answers.findIndex((answer) => 'value' in answer && answer.value === availability)];
    if (locale) return { locale, availability };
  }
  return null;
}

/** The browser repeats all of a session's results in each event, and the hold wants each final once. */
function reportResults(onEvent: (event: SpeechEvent) => void) {
  const reported: string[] = [];
  return ({ results }: SpeechRecognitionEvent) => {
    const partials: string[] = [];
    Array.from(results).forEach((result, index) => {
      const text = result[0]?.transcript ?? '';
      if (!result.isFinal) partials.push(text);
      else if (reported[index] !== text) onEvent({ type: 'result', text: (reported[index] = text), isFinal: true });
    });
    if (partials.length > 0) onEvent({ type: 'result', text: partials.join(' '), isFinal: false });
  };
}

function closeSession() {
  if (!session) return;
  Object.assign(session.recognition, { onresult: null, onerror: null, onend: null });
  session.stopMeter();
  session = null;
}

export const speech: SpeechDoor = {
  // Permission is left out: only the recogniser can tell whether it may listen.
  async status() {
    model = await findModel();
    return model?.availability === 'available' ? 'ready' : (model?.availability ?? 'unavailable');
  },

  requestPermission: askForMicrophone,

  async downloadModel() {
    const isInstalled = model && (await recognitionClass()?.install?.(queryFor(model.locale)));
    if (!isInstalled) throw new Refusal('The browser could not fetch it. Check your connection and try again.');
  },

  openSettings: null,

  listen(_hints, { onEvent, onLevel }) {
    const Recogniser = recognitionClass();
    if (!Recogniser || model?.availability !== 'available') return onEvent({ type: 'error', fault: 'unavailable' });
    const recognition = new Recogniser();
    recognition.lang = model.locale;
    recognition.processLocally = true;
    recognition.continuous = true;
    recognition.interimResults = true;
    recognition.onresult = reportResults(onEvent);
    recognition.onerror = ({ error }) => onEvent({ type: 'error', fault: FAULTS[error] ?? 'broken' });
    recognition.onend = () => {
      closeSession();
      onEvent({ type: 'end' });
    };
    session = { recognition, stopMeter: watchLevel(onLevel) };
    // Each hold has a recogniser of its own here, so none can be confused with the one before.
    onEvent({ type: 'start' });
    recognition.start();
  },

  stop: () => session?.recognition.stop(),

  abort() {
    const recognition = session?.recognition;
    closeSession();
    recognition?.abort();
  },
};
