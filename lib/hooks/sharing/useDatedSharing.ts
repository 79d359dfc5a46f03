import { useState } from 'react';
import { defaultSharing } from '@/lib/domain/presence';
import { absentSharers, describeAbsent, describeFollowing, followDay } from '@/lib/domain/sharing/everyone';
import { withSharers } from '@/lib/domain/sharing/split';
import { usePeople } from '@/lib/hooks/people/usePeople';
import type { Day } from '@/types/basics';
import type { Sharing } from '@/types/people';
import type { Trip } from '@/types/trip';

interface Form {
  /** As it was stored or last chosen. */
  chosen: Sharing;
  day: Day;
  /** The day that `chosen` is for until the user chooses again. */
  firstDay: Day;
  /** A refund goes to those who shared its expense, wherever they are on its own day. */
  isFixed: boolean;
  /** Until the user picks its sharers, a new expense takes those that go with its payer. */
  isNew: boolean;
  onChange: (sharing: Sharing) => void;
}

/** A form's sharing on the form's day. It is worked out from the last choice, so moving the date back undoes a move. */
export function useDatedSharing(trip: Trip, { chosen, day, firstDay, isFixed, isNew, onChange }: Form) {
  const people = usePeople(trip.id) ?? [];
  const [chosenOn, setChosenOn] = useState<Day | null>(null);
  const [hasPicked, setHasPicked] = useState(false);
  const value = isFixed ? chosen : followDay(chosen, trip, people, chosenOn ?? firstDay, day);
  const hasFollowed = value !== chosen;

  function choose(sharing: Sharing) {
    const keepsSharers = sharing.shares === value.shares;
    setChosenOn(day);
    if (!keepsSharers) setHasPicked(true);
    const isUsual = isNew && !isFixed && !hasPicked && keepsSharers && Object.keys(value.shares).length === 0;
    onChange(isUsual ? { ...sharing, ...defaultSharing(trip, people, day, sharing.payerId) } : sharing);
  }

  function notice() {
    if (hasFollowed) {
      const message = describeFollowing(chosen.shares, value.shares, people, day);
      return { message, label: 'Keep the same people', onPress: () => choose(chosen) };
    }
    const absent = absentSharers(value.shares, trip, people, day);
    if (absent.length === 0) return null;
    const present = Object.keys(value.shares).filter((id) => !absent.some((person) => person.id === id));
    const onPress = () => choose({ ...value, ...withSharers(value, present) });
    return { message: describeAbsent(absent, day), label: 'Leave them out', onPress };
  }

  return { value, hasFollowed, choose, notice: isFixed ? null : notice() };
}
