import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { TappableCard } from '@/components/Shared/Card';
import { Icon } from '@/components/Shared/Icon';
import type { TappableProps } from '@/components/Shared/Tappable';
import { useStyles } from './style';

interface Props extends TappableProps {
  title: string;
  detail: string;
  /** Further lines. */
  children?: ReactNode;
}

export function Tile({ title, detail, style, children, ...props }: Props) {
  const styles = useStyles();
  return (
    <TappableCard {...props} style={[styles.tile, style]}>
      <View style={styles.named}>
        <AppText variant="control" tone="accentText" style={styles.shrinks}>
          {title}
        </AppText>
        <View style={styles.figure}>
          <Icon name="chevron-forward" size={14} tone="accentText" />
        </View>
      </View>
      <AppText variant="caption">{detail}</AppText>
      {children}
    </TappableCard>
  );
}
