import Database from 'better-sqlite3';
import { expect, test } from 'vitest';
import { messageOf, Refusal } from './errors';

const FULL = 'This device’s storage is full. Free some space, then try again.';

test.each([
  ['a browser', new DOMException('', 'QuotaExceededError')],
  ['SQLite’s worker', new Error('QuotaExceededError: No space available for this operation')],
  ['Android’s SQLite', new Error('database or disk is full (code 13 SQLITE_FULL)')],
  ['Android’s files', new Error('java.io.IOException: write failed: ENOSPC (No space left on device)')],
  ['iOS’s files', new Error('You can’t save the file “a.jpg” because the volume “User” is out of space.')],
  ['iOS’s newer words', new Error('The file “a.jpg” couldn’t be saved because there isn’t enough space.')],
  ['a wrapped failure', new Error('Call rejected', { cause: new DOMException('', 'QuotaExceededError') })],
])('full storage is explained as %s reports it', (_, error) => expect(messageOf(error)).toBe(FULL));

test('and as a real SQLite does', async () => {
  const database = new Database(':memory:').exec('PRAGMA max_page_count = 1');
  expect(await (async () => database.exec('CREATE TABLE t (c)'))().catch(messageOf)).toBe(FULL);
});

test('other failures, and refusals that quote the user, keep their words', () => {
  expect(messageOf(new Error('The camera is busy.'))).toBe('The camera is busy.');
  expect(messageOf(new Refusal('“Out of space” is already a category.'))).toContain('already a category');
});
