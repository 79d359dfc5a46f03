import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ROOT, runExpo } from './run.mjs';

export const DIST = join(ROOT, 'dist');

const STAMP = join(DIST, '.sources');
const SOURCES = [
  ...['App.tsx', 'index.ts', 'assets', 'components', 'lib', 'modules', 'navigation', 'public', 'types'],
  ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'package-lock.json', 'scripts/support/webBuild.mjs'],
];

function filesAt(path) {
  if (!existsSync(path)) return [];
  if (statSync(path).isFile()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesAt(join(path, name)));
}

function fingerprintSources() {
  const hash = createHash('sha256');
  for (const file of SOURCES.flatMap((source) => filesAt(join(ROOT, source)))) {
    if (!/\.test\.tsx?$/.test(file)) hash.update(file.slice(ROOT.length)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** Exports the production web build to dist/, unless it was made from the sources as they are now. */
export function buildWebIfStale() {
  const fingerprint = fingerprintSources();
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === fingerprint) return;

  console.log('Building the app. The first build takes a minute or two.');
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist']);
  for (const file of filesAt(DIST)) {
    if (/\.(js|css|json|wasm|ttf)$/.test(file)) writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
  writeFileSync(STAMP, fingerprint);
}
