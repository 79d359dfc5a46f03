import { rankEnglishLocales } from '@/lib/domain/hold/englishLocales';
import { joinStretches, MOST_TRANSCRIPTS, transcriptOf } from '@/lib/domain/hold/words';
import type { SpeechEvent, SpeechFault, SpeechListener, Transcript } from '@/types/speech';
import { watchLevel } from './microphone.web';

interface Recognition {
  lang: string;
  continuous: boolean;
  interimResults: boolean;
  processLocally: boolean;
  maxAlternatives: number;
  onresult: ((event: SpeechRecognitionEvent) => void) | null;
  onerror: ((event: SpeechRecognitionErrorEvent) => void) | null;
  onend: (() => void) | null;
  start(): void;
  stop(): void;
  abort(): void;
}

interface RecognitionClass {
  new (): Recognition;
  /** Only browsers that can recognise on the device have it. The others would use a server. */
  available?(query: { langs: string[]; processLocally: true }): Promise<string>;
}

const FAULTS: Record<string, SpeechFault | undefined> = {
  'no-speech': 'silence',
  'not-allowed': 'denied',
  'audio-capture': 'noMicrophone',
};

function recognitionClass(): RecognitionClass | undefined {
  const browser = globalThis as { SpeechRecognition?: RecognitionClass; webkitSpeechRecognition?: RecognitionClass };
  const found = browser.SpeechRecognition ?? browser.webkitSpeechRecognition;
  // Chromium without the browser around it, such as its headless shell, kills a page that calls its `available`.
  const isBareChromium = navigator.vendor === 'Google Inc.' && !('chrome' in browser);
  return isBareChromium && String(found?.available).includes('[native code]') ? undefined : found;
}

/** The English for which the browser already has a model on the device, if any. */
export async function findBuiltInLocale(): Promise<string | undefined> {
  const locales = rankEnglishLocales([...navigator.languages, 'en-US'], navigator.languages);
  const answers = await Promise.allSettled(
    locales.map((locale) => recognitionClass()?.available?.({ langs: [locale], processLocally: true })),
  );
  return locales[answers.findIndex((answer) => 'value' in answer && answer.value === 'available')];
}

/** The browser repeats all of a session's results in each event, and the hold wants each final once. */
function reportResults(onEvent: (event: SpeechEvent) => void) {
  const reported: (string | undefined)[] = [];
  return ({ results }: SpeechRecognitionEvent) => {
    const partials: Transcript[][] = [];
    Array.from(results).forEach((result, index) => {
      const transcripts = Array.from(result, ({ transcript, confidence }) => transcriptOf(transcript, confidence));
      if (!result.isFinal) partials.push(transcripts);
      else if (reported[index] !== transcripts[0]?.text) {
        reported[index] = transcripts[0]?.text;
        onEvent({ type: 'result', transcripts, isFinal: true });
      }
    });
    if (partials.length > 0) onEvent({ type: 'result', transcripts: joinStretches(partials), isFinal: false });
  };
}

/** Runs one hold on the browser's own recogniser. */
export function listenBuiltIn(locale: string, { onEvent, onLevel }: SpeechListener) {
  const recognition = new (recognitionClass() as RecognitionClass)();
  const stopMeter = watchLevel(onLevel);
  function close() {
    Object.assign(recognition, { onresult: null, onerror: null, onend: null });
    stopMeter();
  }
  recognition.lang = locale;
  recognition.processLocally = true;
  recognition.continuous = true;
  recognition.interimResults = true;
  recognition.maxAlternatives = MOST_TRANSCRIPTS;
  recognition.onresult = reportResults(onEvent);
  recognition.onerror = ({ error }) => onEvent({ type: 'error', fault: FAULTS[error] ?? 'broken' });
  recognition.onend = () => {
    close();
    onEvent({ type: 'end' });
  };
  // Each hold has a recogniser of its own here, so none can be confused with the one before.
  onEvent({ type: 'start' });
  recognition.start();
  return {
    stop: () => recognition.stop(),
    abort() {
      close();
      recognition.abort();
    },
  };
}
