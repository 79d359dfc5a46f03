import { Chip } from '@/components/Shared/Chip';

export function PersonChip({ name, isChecked, onPress }: { name: string; isChecked: boolean; onPress: () => void }) {
  return <Chip role="checkbox" label={name} aria-checked={isChecked} onPress={onPress} />;
}
