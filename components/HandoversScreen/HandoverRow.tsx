import { FigureRow } from '@/components/PeopleTab/FigureRow';
import { formatDay } from '@/lib/domain/days';
import { formatConverted, formatMoney } from '@/lib/domain/money/format';
import { describeEnds } from '@/lib/domain/settlement/handovers';
import type { PartyNames } from '@/lib/domain/settlement/parties';
import type { Handover, Person } from '@/types/people';

interface Props {
  handover: Handover;
  people: Person[];
  names: PartyNames;
  onPress: () => void;
}

export function HandoverRow({ handover, people, names, onPress }: Props) {
  const { amount, currency, homeCurrency, day, note, settles } = handover;
  const converted = formatConverted(handover) ?? 'No rate yet';
  return (
    <FigureRow
      title={describeEnds(handover, people, names)}
      figure={formatMoney(amount, currency, homeCurrency)}
      detail={[formatDay(day), settles && 'Settling up', note].filter(Boolean).join(' · ')}
      aside={currency === homeCurrency ? null : converted}
      onPress={onPress}
    />
  );
}
