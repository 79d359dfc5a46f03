import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={32} tone="accentText" />
      </View>
      <AppText variant="title" role="heading" aria-level={2} isCentered>
        {title}
      </AppText>
      <AppText tone="secondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 20 },
  disc: {
    width: 76,
    height: 76,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.accentTint,
  },
  message: { maxWidth: 320, marginBottom: 12 },
}));
