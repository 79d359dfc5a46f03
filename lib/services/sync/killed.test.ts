import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { buildSync } from 'esbuild';
import { expect, onTestFinished, test } from 'vitest';
import { openTestDatabase } from '@/test/support/core';
import { createRandom } from '@/test/sync/random';

/** One file, since compiling the services again for each run would take most of the time. */
function bundleWriter(folder) {
  const outfile = join(folder, 'writer.cjs');
  const entryPoints = ['test/sync/killedWriter.ts'];
  buildSync({ entryPoints, outfile, bundle: true, platform: 'node', external: ['better-sqlite3'] });
  return outfile;
}

async function runUntilKilled(writer, file, seed) {
  const child = spawn(process.execPath, [writer, file, String(seed)], {
    env: { ...process.env, NODE_PATH: resolve('node_modules') },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  if (seed % 2 === 0)
    child.stdout.once('data', () => setTimeout(() => child.kill('SIGKILL'), createRandom(seed).below(80)));
  expect((await once(child, 'close'))[1]).toBe('SIGKILL');
  return output
    .split('\n')
    .filter(Boolean)
    .map((line) => line.split(' '));
}

/** The trip of each expense, after one more write. */
function after(tripsByExpense, [, action, id, tripId]) {
  if (action === 'save') return { ...tripsByExpense, [id]: tripId };
  return Object.fromEntries(Object.entries(tripsByExpense).filter((ids) => !ids.includes(id)));
}

test('killed at random points, the ledger reopens with every acknowledged write and no half of one', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'ledger-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'ledger.db');
  const writer = bundleWriter(folder);
  let stored = {};
  let cutShort = 0;

  for (let seed = 0; seed < 20; seed++) {
    const lines = await runUntilKilled(writer, file, seed);
    const acknowledged = lines.filter(([stage]) => stage === 'done').reduce(after, stored);
    const unfinished = lines.slice(-1).filter(([stage]) => stage === 'began');
    cutShort += unfinished.length;

    const { connection } = openTestDatabase(file);
    const values = (sql) => connection.prepare(sql).pluck().all();
    const before = Object.keys(stored);
    stored = Object.fromEntries(connection.prepare('SELECT id, tripId FROM expenses').raw().all());
    expect([acknowledged, unfinished.reduce(after, acknowledged)]).toContainEqual(stored);

    const ids = Object.keys(stored).sort();
    expect(values('PRAGMA integrity_check')).toEqual(['ok']);
    expect(values('PRAGMA foreign_key_check')).toEqual([]);
    expect(values('SELECT expenseId FROM photos ORDER BY 1')).toEqual(ids);
    expect(values('SELECT TOTAL(amount) FROM expenseTotals')).toEqual([ids.length * 15_000]);
    expect(values('SELECT id FROM trips EXCEPT SELECT scope FROM scopeVersions')).toEqual([]);
    const marked = values("SELECT id FROM deletions WHERE kind = 'expenses'");
    for (const id of before) expect(marked.includes(id)).toBe(!ids.includes(id));
    connection.close();
  }
  expect(cutShort).toBeGreaterThan(5);
}, 300_000);
