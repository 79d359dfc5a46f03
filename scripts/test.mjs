// Runs every check, or only those named: `npm test -- lint types`.
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { availableParallelism, constants, setPriority, tmpdir } from 'node:os';
import { join } from 'node:path';
import { installChromium } from './support/chromium.mjs';
import { compileSqlite, installPackages } from './support/packages.mjs';
import { chooseByArguments, fail, runExpo, runTool } from './support/run.mjs';
import { runSideBySide } from './support/sideBySide.mjs';
import { buildWebIfStale } from './support/webBuild.mjs';

const WORKERS = Math.min(6, availableParallelism());
// Vitest and Jest run side by side. Two of Jest's workers on one platform would each compile the same files.
const SHARED_WORKERS = 2;

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return String(port);
}

/** The phone's tests are the longest of their stage, so the steps beside them take what they leave. */
const giveWay = () => setPriority(constants.priority.PRIORITY_LOW);

const STEPS = {
  lint: () => runTool('eslint', ['--max-warnings=0']),
  types() {
    // A service worker's globals are not a page's.
    for (const project of ['.', 'serviceWorker']) runTool('typescript', ['--noEmit', '--project', project]);
  },
  sqlite: compileSqlite,
  web: buildWebIfStale,
  unit() {
    giveWay();
    compileSqlite();
    runTool('vitest', ['run', `--maxWorkers=${SHARED_WORKERS}`]);
  },
  phone() {
    compileSqlite();
    runTool('jest', [`--maxWorkers=${SHARED_WORKERS}`]);
  },
  bundles() {
    giveWay();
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

// The steps of a stage run side by side. The browser has the machine to itself, since its tests run in real time.
const STAGES = [['lint', 'types', 'sqlite', 'web'], ['unit', 'phone', 'bundles'], ['browser']];
const NEEDS = { unit: ['sqlite'], phone: ['sqlite'], browser: ['sqlite', 'web'] };

async function timed(name, job) {
  const started = performance.now();
  await job();
  console.log(`== ${name} passed in ${Math.round((performance.now() - started) / 1000)} s`);
}

async function runStages(names) {
  const wanted = names.flatMap((name) => [name, ...(NEEDS[name] ?? [])]);
  for (const stage of STAGES) {
    const steps = stage.filter((name) => wanted.includes(name));
    const failed = await runSideBySide('scripts/test.mjs', steps);
    if (failed.length > 0) fail(`\n== ${failed.join(', ')} failed`);
  }
}

const names = chooseByArguments(STAGES.flat());
installPackages();
if (names.length > 1) await timed(names.join(', '), () => runStages(names));
else {
  console.log(`\n== ${names[0]}`);
  await timed(names[0], STEPS[names[0]]);
}
