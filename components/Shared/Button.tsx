import { createContext, use } from 'react';
import { ActivityIndicator, View, type ViewProps } from 'react-native';
import { RADIUS, SIZE } from '@/lib/constants/theme';
import { themedStyles, useTheme } from '@/lib/hooks/shared/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

const TONES = { primary: 'onAccent', plain: 'text', danger: 'bad', quiet: 'accentText' } as const;

const InRow = createContext(false);

interface Props extends TappableProps {
  label: string;
  kind?: keyof typeof TONES;
  icon?: IconName;
  isBusy?: boolean;
}

export function Button({ label, kind = 'primary', icon, isBusy, style, ...props }: Props) {
  const styles = useStyles();
  const colors = useTheme();
  const tone = TONES[kind];
  const grows = use(InRow) && kind !== 'quiet';
  return (
    <Tappable
      aria-label={label}
      aria-busy={isBusy}
      {...props}
      style={[styles.button, styles[kind], grows && styles.grown, style]}
    >
      {isBusy ? <ActivityIndicator color={colors[tone]} aria-hidden /> : icon && <Icon name={icon} tone={tone} />}
      <AppText variant={kind === 'quiet' ? 'control' : 'name'} tone={tone} isCentered style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

export function IconButton({ label, icon, kind = 'plain', style, ...props }: Props & { icon: IconName }) {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} {...props} style={[styles[kind], styles.round, style]}>
      <Icon name={icon} tone={TONES[kind]} size={21} />
    </Tappable>
  );
}

/** Buttons side by side, which stack when their labels do not fit. */
export function ButtonRow(props: ViewProps) {
  const styles = useStyles();
  return (
    <InRow value>
      <View {...props} style={[styles.row, props.style]} />
    </InRow>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: 50,
    paddingHorizontal: 22,
    paddingVertical: 8,
    borderRadius: RADIUS.pill,
  },
  grown: { flexGrow: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accentFill },
  plain: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.hairline },
  danger: { backgroundColor: colors.badTint, borderWidth: 1, borderColor: colors.badTint },
  quiet: { minHeight: SIZE.touch, paddingHorizontal: 12 },
  round: {
    width: SIZE.touch,
    height: SIZE.touch,
    paddingHorizontal: 0,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SIZE.gap },
}));
