import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends TappableProps {
  label: string;
  icon?: IconName;
}

/** One of a set of choices. With `role="checkbox"`, give `aria-checked` in place of `isSelected`. */
export function Chip({ label, icon, ...props }: Props) {
  const styles = useStyles();
  const isOn = props.isSelected ?? props['aria-checked'] === true;
  const tone = isOn ? 'onAccent' : 'text';
  return (
    <Tappable aria-label={label} {...props} style={styles.target}>
      <View style={[styles.chip, isOn && styles.selected]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="control" tone={tone} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

/** Chips that wrap, or that scroll sideways in one line. */
export function ChipRow({ children, scrolls, inset = 0 }: { children: ReactNode; scrolls?: boolean; inset?: number }) {
  const styles = useStyles();
  if (!scrolls) return <View style={[styles.row, styles.wrapped]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -inset }]}
      contentContainerStyle={[styles.row, { paddingHorizontal: inset }]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: SIZE.touch, minWidth: SIZE.touch, maxWidth: '100%', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.accentFill, borderColor: colors.accentFill },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', columnGap: 8 },
  wrapped: { flexWrap: 'wrap' },
  scroller: { flexGrow: 0, flexShrink: 1 },
}));
