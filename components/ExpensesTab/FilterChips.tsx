import { Chip, ChipRow } from '@/components/Shared/Chip';
import { SIZE } from '@/lib/constants/theme';
import { useCategories } from '@/lib/hooks/queries/lists';
import type { ExpenseFilter } from '@/types/expense';

interface Props {
  filter: ExpenseFilter;
  hasPeople: boolean;
  onFilter: (filter: ExpenseFilter) => void;
}

type Choice = [label: string, filter: ExpenseFilter];

const FOR_EVERYONE: Choice[] = [
  ['All', { by: 'all' }],
  ['No photo', { by: 'noPhoto' }],
  ['Rate missing', { by: 'rateMissing' }],
];

const FOR_TEAMS: Choice[] = [
  ['Unassigned', { by: 'unassigned' }],
  ['No payer', { by: 'noPayer' }],
];

const keyOf = (filter: ExpenseFilter) => (filter.by === 'category' ? filter.categoryId : filter.by);

export function FilterChips({ filter, hasPeople, onFilter }: Props) {
  const categories = (useCategories() ?? []).map(({ id, name }): Choice => [name, { by: 'category', categoryId: id }]);
  return (
    <ChipRow scrolls inset={SIZE.gutter}>
      {[...FOR_EVERYONE, ...(hasPeople ? FOR_TEAMS : []), ...categories].map(([label, choice]) => (
        <Chip
          key={keyOf(choice)}
          label={label}
          isSelected={keyOf(choice) === keyOf(filter)}
          onPress={() => onFilter(choice)}
        />
      ))}
    </ChipRow>
  );
}
