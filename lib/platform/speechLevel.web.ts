const INTERVAL_MS = 80;
const QUIETEST_DB = -55;
const LOUDEST_DB = -10;

const close = (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop());

function measure(stream: MediaStream, onLevel: (level: number) => void): () => void {
  const audio = new AudioContext();
  const analyser = audio.createAnalyser();
  audio.createMediaStreamSource(stream).connect(analyser);
  const samples = new Float32Array(analyser.fftSize);
  const timer = setInterval(() => {
    analyser.getFloatTimeDomainData(samples);
    const decibels = 10 * Math.log10(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
    onLevel(Math.min(1, Math.max(0, (decibels - QUIETEST_DB) / (LOUDEST_DB - QUIETEST_DB))));
  }, INTERVAL_MS);
  return () => {
    clearInterval(timer);
    void audio.close();
  };
}

const openMicrophone = async () => navigator.mediaDevices.getUserMedia({ audio: true });

/** Brings up the browser's question, if it has one. A refusal is reported when recognition starts. */
export const askForMicrophone = (): Promise<void> => openMicrophone().then(close, () => undefined);

/** Nothing waits for the meter, and it may fail or never open. Returns the way to stop. */
export function watchLevel(onLevel: (level: number) => void): () => void {
  const opened = openMicrophone();
  const measuring = opened.then((stream) => measure(stream, onLevel));
  measuring.catch(() => undefined);
  return () => {
    void Promise.allSettled([opened.then(close), measuring.then((stop) => stop())]);
  };
}
