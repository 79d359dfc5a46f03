import { getLocales } from 'expo-localization';
import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Linking, Platform } from 'react-native';
import { rankEnglishLocales } from '@/lib/domain/hold/englishLocales';
import { hasOnDeviceModel } from '@/modules/on-device-speech/onDeviceSpeech';
import type { SpeechDoor, SpeechFault, SpeechListener, SpeechStatus } from '@/types/speech';

const isIos = Platform.OS === 'ios';
const NO_MODEL = isIos ? 'needsDictation' : 'downloadable';
const MOST_HINTS = 100;
const LOUDEST = 10;

const FAULTS: Partial<Record<ExpoSpeechRecognitionErrorCode, SpeechFault>> = {
  'no-speech': 'silence',
  'speech-timeout': 'silence',
  'not-allowed': 'denied',
  'service-not-allowed': isIos ? 'needsDictation' : 'denied',
  'language-not-supported': NO_MODEL,
};

let model: { locale: string; isInstalled: boolean } | null = null;
let subscriptions: { remove(): void }[] = [];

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

function subscribe({ onEvent, onLevel }: SpeechListener) {
  subscriptions.forEach((subscription) => subscription.remove());
  subscriptions = [
    recogniser.addListener('start', () => onEvent({ type: 'start' })),
    recogniser.addListener('end', () => {
      // First, since this event can start the next hold.
      if (isIos) releaseAudio();
      onEvent({ type: 'end' });
    }),
    recogniser.addListener('result', ({ results, isFinal }) =>
      onEvent({ type: 'result', text: results[0]?.transcript ?? '', isFinal }),
    ),
    recogniser.addListener('error', ({ error }) => {
      if (error !== 'aborted') onEvent({ type: 'error', fault: FAULTS[error] ?? 'broken' });
    }),
    // From -2 to 10, and inaudible below 0.
    recogniser.addListener('volumechange', ({ value }) => onLevel(Math.min(1, Math.max(0, value / LOUDEST)))),
  ];
}

export const speech: SpeechDoor = {
  async status() {
    model = await findModel();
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

  listen(hints, listener) {
    // Checked again at each hold: without the model, iOS sends the audio to Apple whatever the options say.
    if (!model?.isInstalled || (isIos && !hasOnDeviceModel(model.locale))) {
      return listener.onEvent({ type: 'error', fault: NO_MODEL });
    }
    subscribe(listener);
    recogniser.start({
      lang: model.locale,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      maxAlternatives: 1,
      contextualStrings: hints.slice(0, MOST_HINTS),
      volumeChangeEventOptions: { enabled: true, intervalMillis: 80 },
    });
  },

  stop: () => recogniser.stop(),
  abort: () => recogniser.abort(),
};
