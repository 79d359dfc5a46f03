import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SIZE } from '@/lib/constants/theme';
import { useAppNavigation } from '@/lib/hooks/shared/useAppNavigation';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { Header, type HeaderProps } from './Header';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { ToastSlot } from './Toasts';

const BREATHING_ROOM = 24;

interface PageProps {
  children: ReactNode;
  /** False when the children bring their own list, which then pads by `usePageInsets`. */
  scrolls?: boolean;
}

function Page({ children, scrolls = true, coveredBelow }: PageProps & { coveredBelow: number }) {
  const styles = useStyles();
  const { header } = usePageInsets();
  if (!scrolls) return <View style={styles.fill}>{children}</View>;
  return (
    <KeyboardAwareScrollView
      style={styles.fill}
      bottomOffset={coveredBelow + 2 * BREATHING_ROOM}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingTop: header + SIZE.gutter, paddingBottom: coveredBelow + BREATHING_ROOM },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

/** A tab's page, clear of the trip's header and the tab bar. */
export function TabPage(props: PageProps) {
  return <Page {...props} coveredBelow={usePageInsets().tabBar} />;
}

interface ScreenProps extends PageProps, Omit<HeaderProps, 'onBack'> {
  /** Pinned to the bottom, and above the keyboard. */
  footer?: ReactNode;
  isRoot?: boolean;
}

/** A screen of the stack: the glass header, a page that keeps its fields above the keyboard, and a footer. */
export function Screen({ title, actions, footer, isRoot, ...page }: ScreenProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { homeBar } = usePageInsets();
  const [footHeight, setFootHeight] = useState(0);
  return (
    <View style={styles.fill}>
      <Header title={title} actions={actions} onBack={isRoot ? undefined : navigation.goBack} />
      <Page {...page} coveredBelow={Math.max(footHeight, homeBar)} />
      <KeyboardStickyView offset={{ opened: homeBar }} style={[styles.footerPlace, styles.passesTaps]}>
        <View
          style={[styles.passesTaps, !footer && { paddingBottom: homeBar }]}
          onLayout={({ nativeEvent }) => setFootHeight(nativeEvent.layout.height)}
        >
          <ToastSlot />
          {footer && <View style={[styles.footer, { paddingBottom: homeBar + SIZE.gap }]}>{footer}</View>}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: SIZE.gap, paddingHorizontal: SIZE.gutter },
  footerPlace: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  passesTaps: { pointerEvents: 'box-none' },
  footer: {
    gap: SIZE.gap,
    paddingHorizontal: SIZE.gutter,
    paddingTop: SIZE.gap,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
}));
