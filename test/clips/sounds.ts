import { join } from 'node:path';
import { readWav } from '@/scripts/speech/wav';

export const clip = (name: string) => readWav(join('test/clips', `${name}.wav`));

export const silence = (seconds: number) => new Float32Array(seconds * 16_000);

/** Seeded white noise. `swell` gives its loudness over time. */
export function noise(seconds: number, swell = (_second: number) => 0.1) {
  let seed = 1;
  return silence(seconds).map((_, index) => {
    seed = (seed * 48_271) % 2_147_483_647;
    return (seed / 2 ** 30 - 1) * swell(index / 16_000);
  });
}

/** Bursts, like cups being stacked. */
export const clatter = (seconds: number) => noise(seconds, (second) => 0.003 + 0.5 * Math.exp(-20 * (second % 0.4)));

export const joined = (...sounds: Float32Array[]) => Float32Array.from(sounds.flatMap((sound) => [...sound]));
