import { readFileSync } from 'node:fs';
import { WaveFile } from 'wavefile';
import { HOLD_MS } from '@/lib/domain/hold/hold';
import { SAMPLE_RATE } from '@/lib/domain/recogniser/voiceActivity';

/** The first channel of a WAV file, as the recogniser takes it. */
export function readWav(path: string): Float32Array {
  const wav = new WaveFile(readFileSync(path));
  const { sampleRate } = wav.fmt as { sampleRate: number };
  if (sampleRate !== SAMPLE_RATE) wav.toSampleRate(SAMPLE_RATE);
  wav.toBitDepth('32f');
  const [samples = []] = [wav.getSamples()].flat();
  const seconds = HOLD_MS.longest / 1000;
  if (samples.length > seconds * SAMPLE_RATE)
    throw new Error(`${path} is longer than a hold: ${seconds} seconds at most.`);
  return Float32Array.from(samples);
}
