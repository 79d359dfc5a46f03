import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Icon } from '@/components/Shared/Icon';
import { Tappable } from '@/components/Shared/Tappable';
import { formatMoney, formatUnconverted } from '@/lib/domain/money/format';
import type { CurrencyCode } from '@/types/basics';
import type { Total } from '@/types/expense';
import { useStyles } from './style';

interface Props {
  name: string;
  total: Total;
  home: CurrencyCode;
  /** Under the name and the figure. */
  children?: ReactNode;
  onPress: () => void;
}

/** A sum, with what it lacks for want of a rate. It leads to its expenses. */
export function SpendingRow({ name, total, home, children, onPress }: Props) {
  const styles = useStyles();
  const unconverted = formatUnconverted(total, home);
  return (
    <Tappable onPress={onPress} accessibilityHint="Lists its expenses" style={styles.row}>
      <View style={styles.rowLines}>
        <View style={styles.rowTop}>
          <AppText style={styles.shrinks}>{name}</AppText>
          <AppText variant="amount">{formatMoney(total.converted, home)}</AppText>
        </View>
        {children}
        {unconverted && (
          <AppText variant="caption" tone="warning">
            {unconverted}
          </AppText>
        )}
      </View>
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </Tappable>
  );
}
