import { APP_PATH } from '@/lib/constants/appPath';
import { SAMPLE_RATE } from '@/lib/domain/recogniser/voiceActivity';
import type { SpeechFault, SpeechHints, SpeechListener } from '@/types/speech';
import { closeMicrophone, levelOf, openMicrophone } from './microphone.web';
import { beginDictation, startRecogniser } from './workerClient.web';

const FAULTS: Record<string, SpeechFault | undefined> = {
  NotAllowedError: 'denied',
  NotFoundError: 'noMicrophone',
  NotReadableError: 'noMicrophone',
};
/** The meter needs no more than every third block. */
const BLOCKS_A_LEVEL = 3;

let capture: { audio: AudioContext; node: Promise<AudioWorkletNode> } | null = null;

/** Made ahead of the first hold, so that recording starts the moment that the microphone opens. */
function prepareCapture() {
  if (capture) return capture;
  const audio = new AudioContext({ sampleRate: SAMPLE_RATE });
  const node = audio.audioWorklet
    .addModule(`${APP_PATH}speech-capture.js`)
    .then(
      () =>
        new AudioWorkletNode(audio, 'capture', { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' }),
    );
  node.catch(() => (capture = null));
  void audio.suspend();
  return (capture = { audio, node });
}

/** False in an old browser, and at an address that is not secure. */
export const canRunBundled = () => 'AudioWorkletNode' in globalThis && 'mediaDevices' in navigator;

export function prepareBundled(): void {
  prepareCapture();
  startRecogniser();
}

/** Records one hold for the recogniser that ships with the app. Returns the way to abort it. */
export function listenBundled(hints: SpeechHints, { onEvent, onLevel }: SpeechListener): () => void {
  const { audio, node } = prepareCapture();
  const listening = new AbortController();
  const { signal } = listening;
  const onClose = (release: () => void) => (signal.aborted ? release() : signal.addEventListener('abort', release));
  const dictation = beginDictation(hints, (text) => {
    if (!signal.aborted) onEvent({ type: 'result', transcripts: [{ text }], isFinal: false });
  });

  function finish() {
    listening.abort();
    return dictation.finish();
  }

  async function record() {
    // Safari lets sound start only within the press itself.
    void audio.resume();
    onClose(() => void audio.suspend());
    const stream = await openMicrophone();
    onClose(() => closeMicrophone(stream));
    const worklet = await node;
    if (signal.aborted) return;

    let blocks = 0;
    worklet.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
      if (signal.aborted) return;
      dictation.add(data);
      if (blocks++ % BLOCKS_A_LEVEL === 0) onLevel(levelOf(data));
    };
    const source = audio.createMediaStreamSource(stream);
    source.connect(worklet);
    onClose(() => source.disconnect());
    for (const track of stream.getTracks()) {
      track.addEventListener('ended', () => onEvent({ type: 'error', fault: 'noMicrophone' }), { signal });
    }
    onEvent({ type: 'start', finish });
  }

  record().catch((error: Error) => signal.aborted || onEvent({ type: 'error', fault: FAULTS[error.name] ?? 'broken' }));

  return () => {
    if (!signal.aborted) dictation.drop();
    listening.abort();
  };
}
