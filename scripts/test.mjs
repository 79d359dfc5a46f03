// Runs every check, or only those named: `npm test -- lint types`.
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import { installChromium } from './support/chromium.mjs';
import { compileSqlite, installPackages } from './support/packages.mjs';
import { chooseByArguments, runExpo, runTool } from './support/run.mjs';
import { buildWebIfStale } from './support/webBuild.mjs';

// Far to each side of UTC, where a day read from the wrong clock is a different day.
const ZONES = ['Pacific/Auckland', 'America/Los_Angeles'];
const WORKERS = Math.max(2, Math.min(6, availableParallelism() - 1));

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

const CHECKS = {
  lint: () => runTool('eslint', ['--max-warnings=0']),
  types() {
    // A service worker's globals are not a page's.
    for (const project of ['.', 'serviceWorker']) runTool('typescript', ['--noEmit', '--project', project]);
  },
  unit() {
    compileSqlite();
    for (const TZ of ZONES) runTool('vitest', ['run', `--maxWorkers=${WORKERS}`], { TZ });
  },
  phone() {
    compileSqlite();
    runTool('jest', [`--maxWorkers=${WORKERS}`]);
  },
  bundles() {
    const folder = mkdtempSync(join(tmpdir(), 'voice-ledger-'));
    process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
    // Hermes ships no compiler for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    runExpo(['export', '--platform', 'ios', '--platform', 'android', '--output-dir', folder, ...flags]);
  },
  async browser() {
    installChromium();
    compileSqlite();
    buildWebIfStale();
    runTool('@playwright/test', ['test', `--workers=${WORKERS}`], { PORT: await findFreePort() });
  },
};

const names = chooseByArguments(Object.keys(CHECKS));
installPackages();
for (const name of names) {
  console.log(`\n== ${name}`);
  const started = performance.now();
  await CHECKS[name]();
  console.log(`== ${name} passed in ${Math.round((performance.now() - started) / 1000)} s`);
}
