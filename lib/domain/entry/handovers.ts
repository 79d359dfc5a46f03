import { endsProblem } from '@/lib/domain/settlement/handovers';
import type { Money } from '@/types/basics';
import type { Answers, Entry } from '@/types/entry';
import type { HandoverInput } from '@/types/people';

export function handoverProblem({ giverIds, takerId: toId }: NonNullable<Answers['handover']>): string | null {
  if (giverIds.length === 0) return 'Choose who gave it.';
  if (toId === null) return 'Choose who received it.';
  return giverIds.map((fromId) => endsProblem({ fromId, toId }, [fromId, toId])).find(Boolean) ?? null;
}

/** One for each giver. */
export function handoversOf({ heard, answers }: Entry, money: Money): HandoverInput[] {
  const { giverIds = [], takerId: toId } = answers.handover ?? {};
  const day = answers.day ?? heard.day;
  return toId ? giverIds.map((fromId) => ({ ...money, fromId, toId, day, note: heard.note })) : [];
}
