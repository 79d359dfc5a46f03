import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Card } from '@/components/Shared/Card';
import { styles } from './style';

interface Props {
  label: string;
  figure: string;
  badge?: ReactNode;
  lines: string[];
  /** Its buttons. */
  children?: ReactNode;
}

/** A figure in the home currency, and where it comes from. */
export function RateCard({ label, figure, badge, lines, children }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <AppText variant="label">{label}</AppText>
        {badge}
      </View>
      <AppText variant="title">{figure}</AppText>
      {lines.map((line, index) => (
        <AppText key={index} variant="caption">
          {line}
        </AppText>
      ))}
      {children}
    </Card>
  );
}
