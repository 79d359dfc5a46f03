import { expect, test } from 'vitest';

test('the tests run in the zone that their project is named for', ({ task }) => {
  expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(task.file.projectName);
});
