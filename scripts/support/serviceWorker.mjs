import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, sep } from 'node:path';
import { filesAt } from './files.mjs';
import { ROOT } from './run.mjs';

/** Lets the recogniser's threads share memory in Chromium. Other browsers ignore it, and use one thread. */
export const ISOLATION_HEADER = ['Document-Isolation-Policy', 'isolate-and-require-corp'];

const NEVER_FETCHED = /^\.|\.gz$|^(sw\.js|metadata\.json)$/;
const isSpeech = (url) => url.startsWith('speech/');

/** Writes sw.js into a finished build. Any later change to that build's files makes browsers refuse it. */
export function writeServiceWorker(folder) {
  const urls = filesAt(folder)
    .map((file) => relative(folder, file).replaceAll(sep, '/'))
    .filter((url) => !NEVER_FETCHED.test(url));

  // With its integrity checked, a version that is half uploaded does not install.
  function withDigest(url) {
    const digest = createHash('sha256')
      .update(readFileSync(join(folder, url)))
      .digest();
    return { url, revision: digest.toString('hex', 0, 8), integrity: `sha256-${digest.toString('base64')}` };
  }

  // Loaded only here: an installed package serves its finished build, and has no build tools.
  const { buildSync } = createRequire(import.meta.url)('esbuild');
  buildSync({
    entryPoints: [join(ROOT, 'serviceWorker/index.ts')],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      'process.env.NODE_ENV': '"production"',
      ISOLATION_HEADER: JSON.stringify(ISOLATION_HEADER),
      APP_FILES: JSON.stringify(urls.filter((url) => !isSpeech(url)).map(withDigest)),
      SPEECH_FILES: JSON.stringify(urls.filter(isSpeech)),
    },
  });
}
