import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BAR_TEXT_SCALE, RADIUS, SIZE } from '@/lib/constants/theme';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Glass } from './Glass';

export interface HeaderProps {
  title: string;
  onBack?: () => void;
  /** Round icon buttons. */
  actions?: ReactNode;
}

/** Floats over the page, which pads by `usePageInsets().header`. */
export function Header({ title, onBack, actions }: HeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, { height: usePageInsets().header }]}>
      <Glass />
      <View style={styles.bar}>
        {onBack && <IconButton label="Back" icon="chevron-back" onPress={onBack} />}
        <AppText
          variant="title"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderBottomColor: colors.accentEdge,
    borderBottomLeftRadius: RADIUS.bar,
    borderBottomRightRadius: RADIUS.bar,
  },
  bar: { height: SIZE.header, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: SIZE.gutter },
  title: { flex: 1, marginLeft: 6, fontSize: 18 },
}));
