import { useState } from 'react';
import { Chip, ChipRow } from '@/components/Shared/Chip';
import { Field } from '@/components/Shared/Field';
import { MonthCalendar } from '@/components/Shared/MonthCalendar';
import { formatDayFrom } from '@/lib/domain/days';
import { withDay, type Surroundings } from '@/lib/domain/entry/expenses';
import { useToday } from '@/lib/hooks/shared/useToday';
import type { Asking } from '@/lib/hooks/voice/useQuestion';
import type { Day } from '@/types/basics';

/** Rival days are chips. With none, the calendar is open near the day that was meant. */
export function DayQuestion({ entry, problems, revise, surroundings }: Asking & { surroundings: Surroundings }) {
  const today = useToday();
  const { date, day: near } = entry.heard;
  const { day } = entry.answers;
  const [hasCalendar, setHasCalendar] = useState(date.options.length < 2);
  const choose = (chosen: Day) => revise((latest) => withDay(latest, chosen, surroundings));
  return (
    <Field label="Day" error={problems.date}>
      {hasCalendar ? (
        <MonthCalendar start={day} near={near} onPick={choose} />
      ) : (
        <ChipRow>
          {[...new Set([...date.options, day ?? near])].map((option) => (
            <Chip
              key={option}
              label={formatDayFrom(option, today)}
              isSelected={option === day}
              onPress={() => choose(option)}
            />
          ))}
          <Chip
            label="Another…"
            aria-label="Another day"
            icon="calendar-outline"
            onPress={() => setHasCalendar(true)}
          />
        </ChipRow>
      )}
    </Field>
  );
}
