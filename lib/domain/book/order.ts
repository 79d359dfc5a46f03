import type { Id, Moment } from '@/types/basics';

export const byText = (one: string, other: string): number => Number(one > other) - Number(one < other);

type Dated = Moment & { id: Id };

export const inTimeOrder = (one: Dated, other: Dated): number =>
  byText(one.day, other.day) || byText(one.occurredAt, other.occurredAt) || byText(one.id, other.id);
