// Writes the browser's recogniser to public/. The large files, in speech/, are named by their content.
import { createHash } from 'node:crypto';
import { copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildSync, type BuildOptions } from 'esbuild';
import type { SpeechFiles } from '@/types/recogniser';
import { ROOT } from '../support/run.mjs';
import { fetchParts } from './parts.mjs';
import { makeVocabulary } from './vocabulary';

const PUBLIC = join(ROOT, 'public');

function bundle(file: string, options: BuildOptions = {}): Uint8Array {
  const entryPoints = [join(ROOT, 'lib/platform/recogniser', file)];
  const { outputFiles } = buildSync({
    ...options,
    entryPoints,
    bundle: true,
    minify: true,
    format: 'esm',
    target: 'es2022',
    write: false,
  });
  return Buffer.concat(outputFiles.map(({ contents }) => contents));
}

function publish(name: string, contents: Uint8Array) {
  const address = `speech/${name.replace('.', `-${createHash('md5').update(contents).digest('hex')}.`)}`;
  writeFileSync(join(PUBLIC, address), contents);
  return { address, bytes: contents.length };
}

async function build() {
  const parts = fetchParts();
  rmSync(join(PUBLIC, 'speech'), { recursive: true, force: true });
  mkdirSync(join(PUBLIC, 'speech'));
  // A file of its own, because each of the runtime's threads runs it.
  const runtime = `../${publish('runtime.js', readFileSync(parts.runtimeScript)).address}`;
  const worker = bundle('recogniser.worker.ts', { alias: { 'onnxruntime-web': runtime }, external: [runtime] });
  const files: SpeechFiles = {
    worker: publish('worker.js', worker).address,
    parts: {
      runtime: publish('runtime.wasm', readFileSync(parts.runtime)),
      encoder: publish('encoder.onnx', readFileSync(parts.encoder)),
      decoder: publish('decoder.onnx', readFileSync(parts.decoder)),
      vocabulary: publish('vocabulary.json', Buffer.from(JSON.stringify(await makeVocabulary()))),
    },
  };
  writeFileSync(join(PUBLIC, 'speech.json'), JSON.stringify(files));
  writeFileSync(join(PUBLIC, 'speech-capture.js'), bundle('capture.worklet.ts'));
  copyFileSync(parts.licence, join(PUBLIC, 'speech-licence.txt'));
}

void build();
