import { foldText } from '@/lib/domain/text';
import type { Id } from '@/types/basics';
import type { Reader } from '../reader';
import type { Writer } from '../writer';

// The category that the user picks for an item is remembered by the expense itself, and so goes when that does.

/** The first format kept these apart from the expenses. The id is the item's `foldText`. */
export interface FormerLesson {
  id: string;
  categoryId: Id;
}

export const formerLessons = (ledger: Reader): Promise<FormerLesson[]> => ledger.select('SELECT * FROM formerLessons');

/** The category last picked for each item, by its `foldText`. */
export async function learnedCategories(ledger: Reader): Promise<Map<string, Id>> {
  const [row] = await ledger.select<{ lessons: string }>(
    `SELECT json_group_array(json_array(item, categoryId) ORDER BY chosenAt) AS lessons FROM (
       SELECT item, categoryId, MAX(categoryChosenAt) AS chosenAt FROM expenses
       WHERE categoryChosenAt IS NOT NULL GROUP BY item)`,
  );
  const lessons = JSON.parse(row?.lessons ?? '[]') as [item: string, categoryId: Id][];
  return new Map([
    ...(await formerLessons(ledger)).map(({ id, categoryId }) => [id, categoryId] as const),
    ...lessons.map(([item, categoryId]) => [foldText(item), categoryId] as const),
  ]);
}

export async function keepFormerLessons(ledger: Writer, lessons: FormerLesson[]): Promise<void> {
  if (lessons.length === 0) return;
  await ledger.execute(
    'formerLessons',
    "INSERT OR REPLACE INTO formerLessons SELECT value ->> 'id', value ->> 'categoryId' FROM json_each(?)",
    [JSON.stringify(lessons)],
  );
}

/** Gives each former lesson to the expense that taught it. One whose expense is gone is forgotten. */
export async function adoptFormerLessons(ledger: Writer): Promise<void> {
  const lessons = new Map((await formerLessons(ledger)).map(({ id, categoryId }) => [id, categoryId]));
  const latest = await ledger.select<{ id: Id; item: string; categoryId: Id; categoryChosenAt: string }>(
    `SELECT id, item, categoryId, MAX(updatedAt) AS categoryChosenAt FROM expenses
     WHERE categoryChosenAt IS NULL GROUP BY item, categoryId`,
  );
  const teachers = latest.filter(({ item, categoryId }) => lessons.get(foldText(item)) === categoryId);
  await ledger.update('expenses', teachers, { background: true });
  await ledger.execute('formerLessons', 'DELETE FROM formerLessons');
}
