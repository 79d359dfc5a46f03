import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { runTool } from './run.mjs';

const folders = (process.env.PATH ?? '').split(delimiter);

/** Playwright's launch options: the Chromium on PATH, or with no `executablePath`, Playwright's own. */
export const chromiumOptions = {
  executablePath: ['chromium', 'chromium-browser']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path)),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};

export function installChromium() {
  if (chromiumOptions.executablePath) return;
  console.log("No chromium is on PATH, so Playwright's is used. If its download fails, install your system's.");
  runTool('@playwright/test', ['install', '--only-shell', 'chromium']);
}
