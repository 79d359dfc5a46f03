import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, type Page } from '@playwright/test';
import { WaveFile } from 'wavefile';
import { chromiumOptions } from '../../scripts/support/chromium.mjs';
import { talkButton } from './speech';

/** Chromium plays this file from its start each time that the microphone opens. */
const SOUND = join(tmpdir(), `voice-ledger-microphone-${process.pid}.wav`);

export const withMicrophone = {
  ...chromiumOptions,
  args: [
    ...chromiumOptions.args,
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-audio-capture=${SOUND}%noloop`,
  ],
};

export const recogniserNote = (page: Page) => page.getByTestId('recogniser-note');

/** Presses the talk button with `samples` coming into the microphone, without letting go. */
export async function holdWithSound(page: Page, samples: Float32Array) {
  const wav = new WaveFile();
  wav.fromScratch(1, 16_000, '32f', samples);
  wav.toBitDepth('16');
  writeFileSync(SOUND, wav.toBuffer());
  await talkButton(page).hover();
  await page.mouse.down();
  await expect(page.getByTestId('level-meter')).toBeVisible();
  await expect(page.getByText('Starting…')).toBeHidden();
}

export async function speak(page: Page, samples: Float32Array) {
  await holdWithSound(page, samples);
  await page.waitForTimeout(samples.length / 16 + 300);
  await page.mouse.up();
  await expect(page.getByTestId('level-meter')).toBeHidden();
}
