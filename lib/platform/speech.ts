import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import { rankEnglishLocales } from '@/lib/domain/hold/englishLocales';
import { MOST_TRANSCRIPTS, transcriptOf } from '@/lib/domain/hold/words';
import { hasOnDeviceModel } from '@/modules/on-device-speech/onDeviceSpeech';
import type {
  SpeechAdapter,
  SpeechEvent,
  SpeechFault,
  SpeechHints,
  SpeechListener,
  SpeechStatus,
} from '@/types/speech';

const isIos = Platform.OS === 'ios';
const NO_MODEL = isIos ? 'needsDictation' : 'downloadable';
const MOST_HINTS = 100;
const NAMES_A_CURRENCY = 3;
/** Words of a ledger that everyday dictation does not expect. */
const LEDGER_WORDS = [
  'undo',
  'scratch that',
  'make that',
  'refund',
  'withdrew',
  'fee',
  'lent',
  'owe',
  'dues',
  'the fund',
];
const LOUDEST = 10;
/** How long the recogniser may take to end one hold, and to start the next. */
const END_MS = 600;
const START_MS = 4000;

const FAULTS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFault>> = {
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  'not-allowed': 'denied',
  'service-not-allowed': isIos ? 'needsDictation' : 'denied',
  'language-not-supported': NO_MODEL,
};

let model: { locale: string; isInstalled: boolean } | null = null;
let subscriptions: { remove(): void }[] = [];
let phase: 'idle' | 'starting' | 'running' = 'idle';
let nextHold: (() => void) | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

async function findModel(): Promise<typeof model> {
  // Android lists nothing before version 13, or without an on-device recogniser. iOS calls every locale installed.
  const { locales, installedLocales } = await recogniser.getSupportedLocales({});
  const preferred = getLocales().flatMap(({ languageTag, regionCode }) => [languageTag, `en-${regionCode}`]);
  const english = rankEnglishLocales(locales, preferred);
  const installed = english.find((locale) => (isIos ? hasOnDeviceModel(locale) : installedLocales.includes(locale)));
  const locale = installed ?? english[0];
  return locale ? { locale, isInstalled: installed !== undefined } : null;
}

async function permissionStatus(): Promise<SpeechStatus> {
  const { granted, canAskAgain } = await recogniser.getPermissionsAsync();
  if (granted) return 'ready';
  return canAskAgain ? 'needsPermission' : 'denied';
}

/** The library leaves its audio session active, which keeps music stopped and VoiceOver quiet. */
function releaseAudio() {
  try {
    recogniser.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
  } catch {
    // iOS refuses while something else in the app is playing, and the sentence must still be saved.
  }
}

function report({ results, isFinal }: ExpoSpeechRecognitionResultEvent): SpeechEvent {
  const transcripts = results.map(({ transcript, confidence, segments }) =>
    transcriptOf(
      transcript,
      confidence,
      segments.map(({ segment, confidence: sure }) => ({ text: segment, confidence: sure })),
    ),
  );
  // Before iOS 18, the recogniser starts over after a pause without a final result.
  return { type: 'result', transcripts, isFinal, mayHaveRestarted: isIos && !(parseInt(`${Platform.Version}`) >= 18) };
}

function becomeIdle() {
  clearTimeout(timer);
  phase = 'idle';
  nextHold?.();
}

function subscribe({ onEvent, onLevel }: SpeechListener) {
  subscriptions.forEach((subscription) => subscription.remove());
  subscriptions = [
    recogniser.addListener('start', () => {
      if (nextHold) return;
      clearTimeout(timer);
      phase = 'running';
      onEvent({ type: 'start' });
    }),
    recogniser.addListener('end', () => {
      // An `end` that was given up on must not take the audio from the hold after it.
      if (phase === 'starting') return;
      const isAwaited = nextHold !== null;
      if (isIos) releaseAudio();
      becomeIdle();
      if (!isAwaited) onEvent({ type: 'end' });
    }),
    recogniser.addListener('result', (result) => !nextHold && onEvent(report(result))),
    recogniser.addListener('error', ({ error }) => {
      if (error !== 'aborted' && !nextHold) onEvent({ type: 'error', fault: FAULTS[error] ?? 'broken' });
    }),
    // From -2 to 10, and inaudible below 0.
    recogniser.addListener('volumechange', ({ value }) => onLevel(Math.min(1, Math.max(0, value / LOUDEST)))),
  ];
}

function start(lang: string, { currencies, payments, people }: SpeechHints, listener: SpeechListener) {
  nextHold = null;
  phase = 'starting';
  timer = setTimeout(() => listener.onEvent({ type: 'error', fault: 'broken' }), START_MS);
  subscribe(listener);
  // People come last, so that a large team cannot crowd out the money.
  const hints = new Set([
    ...currencies.flatMap(({ names }) => names.slice(0, NAMES_A_CURRENCY)),
    ...payments,
    ...LEDGER_WORDS,
    ...people,
  ]);
  recogniser.start({
    lang,
    requiresOnDeviceRecognition: true,
    continuous: true,
    interimResults: true,
    maxAlternatives: MOST_TRANSCRIPTS,
    contextualStrings: [...hints].slice(0, MOST_HINTS),
    volumeChangeEventOptions: { enabled: true, intervalMillis: 80 },
  });
}

export const speech: SpeechAdapter = {
  async status() {
    // Android's list fails now and then while its speech service wakes.
    model = await findModel().catch(findModel);
    if (!model) return 'unavailable';
    return model.isInstalled ? permissionStatus() : NO_MODEL;
  },

  async requestPermission() {
    await recogniser.requestPermissionsAsync();
  },

  async downloadModel() {
    if (model) await recogniser.androidTriggerOfflineModelDownload({ locale: model.locale });
  },

  openSettings: () => Linking.openSettings(),

  loading: () => null,
  onLoading: () => () => undefined,

  listen(hints, listener) {
    // Checked again at each hold: without the model, iOS sends the audio to Apple whatever the options say.
    if (!model?.isInstalled || (isIos && !hasOnDeviceModel(model.locale))) {
      return listener.onEvent({ type: 'error', fault: NO_MODEL });
    }
    const { locale } = model;
    if (phase === 'idle') return start(locale, hints, listener);
    // The last hold's `end` would close this one's audio session, so it is waited for.
    nextHold = () => start(locale, hints, listener);
  },

  stop: () => recogniser.stop(),

  abort() {
    nextHold = null;
    if (phase === 'idle') return;
    phase = 'running';
    clearTimeout(timer);
    timer = setTimeout(becomeIdle, END_MS);
    recogniser.abort();
  },
};
