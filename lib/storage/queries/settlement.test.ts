import { expect, test } from 'vitest';
import { createTeam } from '@/test/support/team';

test('an expense that names someone who is gone is shared by the rest, and has no payer', async () => {
  const team = await createTeam('ABC');
  await team.spend('30', 'ABC', 'C');
  await team.repository.write((ledger) => ledger.remove('people', [team.idOf('C')]));
  expect(await team.column('share')).toEqual(['15', '15']);
  expect(await team.column('balance')).toEqual(['0', '0']);
});
