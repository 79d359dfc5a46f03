import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { filesAt } from './files.mjs';
import { ROOT, runExpo } from './run.mjs';
import { writeServiceWorker } from './serviceWorker.mjs';

export const DIST = join(ROOT, 'dist');

const STAMP = join(DIST, '.sources');
const SOURCES = [
  ...['App.tsx', 'index.ts', 'assets', 'components', 'lib', 'modules', 'navigation', 'public', 'types'],
  ...['serviceWorker', 'scripts/support'],
  ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json'],
];

function fingerprintSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesAt(join(ROOT, source)))) {
    if (!/\.test\.tsx?$/.test(file)) hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/**
 * Exports the production web build to dist/, unless it was made from the sources as they are now.
 * `basePath`, such as "/ledger", is for a host that serves it from a folder.
 */
export function buildWebIfStale(basePath = '') {
  const fingerprint = fingerprintSources() + basePath;
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint) return;

  console.log('Building the app. The first build takes a minute or two.');
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist'], { WEB_EXPORT: '1', WEB_BASE_PATH: basePath });
  for (const file of filesAt(DIST)) {
    if (/\.(js|css|json|wasm|ttf)$/.test(file)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  // Last, because it lists every other file.
  writeServiceWorker(DIST);
  writeFileSync(STAMP, fingerprint);
}
