import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE } from '@/lib/constants/theme';
import { SHEET_EXIT_MS, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { Moving, useMotion } from '@/lib/platform/motion';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { KeyboardAvoidingView } from './keyboard';
import { Layer } from './Layer';
import { faded, lowered } from './movingStyles';
import { InTurn } from './SheetTurns';

const SWIPE_DISTANCE = 80;
const SWIPE_SPEED = 800;
const RISE = 320;

export const SHEET_PADDING = 20;

export interface SheetProps {
  control: AnySheetControl;
  title: string;
  /** Mounted only while the sheet shows. A sheet opened from this one goes among them. */
  children?: ReactNode;
  /** Pinned to the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the children: for a list or a map. */
  isTall?: boolean;
  /** In place of closing, when the user swipes it down, taps outside or goes back. */
  onDismiss?: () => void;
}

export function Sheet(props: SheetProps) {
  if (props.control.phase === 'closed') return null;
  const sheet = <ShownSheet {...props} />;
  return Platform.OS === 'ios' ? <InTurn>{sheet}</InTurn> : sheet;
}

function ShownSheet({ control, title, children, footer, isTall, onDismiss }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isOpen = control.phase === 'open';
  // Android's back button still reaches a sheet that is on its way out.
  const dismiss = () => isOpen && (onDismiss ? onDismiss() : control.close());
  const [isHidden, setIsHidden] = useState(false);
  const shown = useMotion(0);
  const drop = useMotion(RISE);

  useEffect(() => {
    if (!isOpen) Keyboard.dismiss();
    shown.moveTo(isOpen ? 1 : 0, SHEET_EXIT_MS);
    drop.moveTo(isOpen ? 0 : height, SHEET_EXIT_MS);
  }, [drop, height, isOpen, shown]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.moveTo(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      drop.moveTo(0, SHEET_EXIT_MS);
      if (translationY > SWIPE_DISTANCE || velocityY > SWIPE_SPEED) dismiss();
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      aria-hidden={isHidden}
      onRequestClose={dismiss}
    >
      <GestureHandlerRootView style={[styles.fill, !isOpen && styles.untouchable]}>
        <Moving by={shown} styleAt={faded} style={styles.backdrop}>
          <Pressable style={styles.fill} onPress={dismiss} accessible={false} focusable={false} aria-hidden />
        </Moving>
        <Layer isClosing={!isOpen} onHidden={setIsHidden}>
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.place, { paddingTop: insets.top + 24 }]}
          >
            <Moving
              by={drop}
              styleAt={lowered}
              onAccessibilityEscape={dismiss}
              style={[styles.sheet, isTall && styles.fill, { paddingBottom: insets.bottom + 12 }]}
            >
              <GestureDetector gesture={swipe}>
                <View collapsable={false}>
                  <View style={styles.handle} />
                  <View style={styles.top}>
                    <AppText variant="title" role="heading" aria-level={2} style={styles.title}>
                      {title}
                    </AppText>
                    <IconButton kind="quiet" label="Close" icon="close" onPress={dismiss} />
                  </View>
                </View>
              </GestureDetector>
              {isTall ? (
                <View style={[styles.fill, styles.content]}>{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                  {children}
                </ScrollView>
              )}
              {footer && <View style={styles.footer}>{footer}</View>}
            </Moving>
          </KeyboardAvoidingView>
        </Layer>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  place: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
  top: { flexDirection: 'row', alignItems: 'center', paddingTop: 4, paddingLeft: SHEET_PADDING, paddingRight: 10 },
  title: { flex: 1, paddingVertical: 8 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: 9,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.underline,
  },
  content: { gap: 14, paddingHorizontal: SHEET_PADDING, paddingVertical: 8 },
  footer: { gap: SIZE.gap, paddingHorizontal: SHEET_PADDING, paddingTop: 12 },
}));
