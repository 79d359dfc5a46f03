import { expect, test } from 'vitest';
import { fieldsOf, KINDS } from './records';
import { SCHEMAS } from './validate';

test.each(KINDS)('every field of %s that is checked is stored, in one group', (kind) => {
  expect([...fieldsOf(kind)].sort()).toEqual(Object.keys(SCHEMAS[kind].shape).sort());
});
