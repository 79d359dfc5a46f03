#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { fail, ROOT } from './support/run.mjs';
import { serveWebBuild } from './support/server.mjs';
import { buildWebIfStale } from './support/webBuild.mjs';

// A browser keeps its data by address, so the port never moves by itself.
const DEFAULT_PORT = '8420';

const port = process.env.PORT?.trim() || DEFAULT_PORT;
if (!/^\d+$/.test(port) || Number(port) > 65535) fail(`PORT must be a number up to 65535, not "${port}".`);

if (process.argv.length > 2) {
  console.log(`Usage: [PORT=${DEFAULT_PORT}] voice-ledger\nServes Voice Ledger on localhost. It takes no arguments.`);
  process.exit(['-h', '--help'].includes(process.argv[2]) ? 0 : 1);
}

// An installed package holds the finished build and no sources.
if (existsSync(join(ROOT, 'app.config.ts'))) buildWebIfStale();

try {
  const server = await serveWebBuild(Number(port));
  console.log(`\nVoice Ledger is at http://localhost:${server.address().port}\nPress Ctrl+C to stop.`);
} catch (error) {
  fail(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. If Voice Ledger is already running, open http://localhost:${port}\n` +
          'Otherwise set PORT to a free one. The browser keeps a separate ledger for each port.'
      : `Could not serve on port ${port}: ${error.message}`,
  );
}
