import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { ROOT } from './run.mjs';

function start(args) {
  const child = spawn(process.execPath, args, { cwd: ROOT, stdio: ['ignore', 'pipe', 'pipe'] });
  const output = new PassThrough();
  // Not piped, since that would stall a program whose turn to be printed has not come.
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => output.write(chunk));
  const hasPassed = once(child, 'close').then(([status]) => {
    output.end();
    return status === 0;
  });
  return { output, hasPassed };
}

/** Runs `script` with each name at once, prints their output one after another, and gives the names that failed. */
export async function runSideBySide(script, names) {
  const failed = [];
  for (const { name, output, hasPassed } of names.map((name) => ({ name, ...start([script, name]) }))) {
    for await (const chunk of output) process.stdout.write(chunk);
    if (!(await hasPassed)) failed.push(name);
  }
  return failed;
}
