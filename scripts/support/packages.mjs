import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { readJson, ROOT, run } from './run.mjs';

// npm's own output goes to standard error, so that `npm run -s parse` prints nothing but its results.
export const npm = (...args) =>
  run('npm', [...args, '--global=false'], {
    stdio: ['ignore', process.stderr, process.stderr],
    shell: process.platform === 'win32',
  });

function isInstalled() {
  // npm writes this file last, so an interrupted install lacks it.
  if (!existsSync(join(ROOT, 'node_modules/.package-lock.json'))) return false;
  const installed = readJson('node_modules/.package-lock.json').packages;
  const { '': project, ...locked } = readJson('package-lock.json').packages;
  return Object.keys({ ...project.dependencies, ...project.devDependencies })
    .map((name) => `node_modules/${name}`)
    .every((path) => installed[path]?.version === locked[path].version && existsSync(join(ROOT, path)));
}

/** Installs the locked packages if any is missing. No install script runs, so nothing is compiled. */
export function installPackages() {
  if (isInstalled()) return;
  console.error('Installing packages. This takes a minute or two, once.');
  npm('ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error');
}

/** Tests and benchmarks use SQLite in Node, which is a native addon. */
export function compileSqlite() {
  const probe = spawnSync(process.execPath, ['-e', 'new (require("better-sqlite3"))(":memory:")'], { cwd: ROOT });
  if (probe.status === 0) return;
  console.error('Preparing SQLite for the tests. Compiling it takes about a minute, once.');
  // Full optimisation takes a minute longer, which the tests never win back.
  process.env.CFLAGS ??= '-Og';
  process.env.CXXFLAGS ??= '-Og';
  npm('rebuild', 'better-sqlite3', '--ignore-scripts=false');
}
