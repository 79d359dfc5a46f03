import { decibelsOf } from '@/lib/domain/recogniser/voiceActivity';

const INTERVAL_MS = 80;
const QUIETEST_DB = -55;
const LOUDEST_DB = -10;

/** Filters for calls take time to settle, and swallow the start of a word. */
const UNFILTERED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false, channelCount: 1 };

export const openMicrophone = async () => navigator.mediaDevices.getUserMedia({ audio: UNFILTERED });

export const closeMicrophone = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

/** From 0 to 1. */
export const levelOf = (samples: Float32Array) =>
  Math.min(1, Math.max(0, (decibelsOf(samples) - QUIETEST_DB) / (LOUDEST_DB - QUIETEST_DB)));

function measure(stream: MediaStream, onLevel: (level: number) => void): () => void {
  const audio = new AudioContext();
  const analyser = audio.createAnalyser();
  audio.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    onLevel(levelOf(samples));
  }, INTERVAL_MS);
  return () => {
    clearInterval(timer);
    void audio.close();
  };
}

/** For a recogniser that has its own microphone. Nothing waits for the meter, which may never open. Returns the way to stop. */
export function watchLevel(onLevel: (level: number) => void): () => void {
  const opened = openMicrophone();
  const measuring = opened.then((stream) => measure(stream, onLevel));
  measuring.catch(() => undefined);
  return () => {
    void Promise.allSettled([opened.then(closeMicrophone), measuring.then((stop) => stop())]);
  };
}
