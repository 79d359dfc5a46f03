import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { AppText } from './AppText';
import { Tappable, type TappableProps } from './Tappable';

export function Card(props: ViewProps) {
  return <View {...props} style={[useStyles().card, props.style]} />;
}

export function TappableCard(props: TappableProps) {
  return <Tappable {...props} style={[useStyles().card, props.style]} />;
}

/** A small upper-case heading, with room on its right for a figure or a button. */
export function SectionHeading({ title, children, style }: { title: string } & Pick<ViewProps, 'children' | 'style'>) {
  return (
    <View style={[useStyles().heading, style]}>
      <AppText variant="label" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** A titled card of rows. */
export function Section({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      <Card style={styles.rows}>{children}</Card>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    padding: 16,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 8,
    paddingTop: 10,
  },
  section: { gap: 8 },
  rows: { paddingVertical: 6 },
}));
