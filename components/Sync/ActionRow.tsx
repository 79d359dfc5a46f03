import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/Shared/ListRow';
import { useTheme } from '@/lib/hooks/shared/useTheme';

interface Props extends ComponentProps<typeof ListRow> {
  action: { run: () => unknown; isBusy: boolean };
}

/** A row whose job can take a while. */
export function ActionRow({ action, ...props }: Props) {
  const colors = useTheme();
  return (
    <ListRow
      {...props}
      aria-label={props.title}
      aria-busy={action.isBusy}
      onPress={() => action.run()}
      trailing={action.isBusy ? <ActivityIndicator color={colors.accentText} aria-hidden /> : undefined}
    />
  );
}
