import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { runTool } from './run.mjs';

const folders = (process.env.PATH ?? '').split(delimiter);

const DISABLED_FEATURES = [
  // The address bar's hidden pages cost a second of processor time for each test.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'PreloadTopChromeWebUI'],
  // An isolated page cannot use the spare process that would be started for it.
  'SpareRendererForSitePerProcess',
  // Chromium reads only the last such list, so this one repeats Playwright's.
  ...['AimEnabled', 'AvoidCorsURLLoaderRestartOnRedirect', 'AvoidUnnecessaryBeforeUnloadCheckSync', 'PaintHolding'],
  ...['DestroyProfileOnBrowserClose', 'HttpsFirstBalancedModeAutoEnable', 'HttpsUpgrades', 'LensOverlay'],
  ...['MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
  ...['SuppressFullscreenFromUnfocusedView', 'TcpPortRandomizationWin', 'ThirdPartyStoragePartitioning'],
];

/** Playwright's launch options: the Chromium on PATH, or with no `executablePath`, Playwright's own. */
export const chromiumOptions = {
  executablePath: ['chromium', 'chromium-browser']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path)),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES}`,
  ],
};

export function installChromium() {
  if (chromiumOptions.executablePath) return;
  console.log("No chromium is on PATH, so Playwright's is used. If its download fails, install your system's.");
  runTool('@playwright/test', ['install', '--only-shell', 'chromium']);
}
