import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE } from '@/lib/constants/theme';
import { SHEET_EXIT_MS, type AnySheetControl } from '@/lib/hooks/shared/useSheet';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { KeyboardAvoidingView } from './keyboard';
import { Layer } from './Layer';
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
  const isOpen = control.phase === 'open';
  // Android's back button still reaches a sheet that is on its way out.
  const dismiss = () => isOpen && (onDismiss ? onDismiss() : control.close());
  const [isHidden, setIsHidden] = useState(false);
  const shown = useSharedValue(0);
  const dragged = useSharedValue(0);

  useEffect(() => {
    if (!isOpen) Keyboard.dismiss();
    shown.set(withTiming(isOpen ? 1 : 0, { duration: SHEET_EXIT_MS }));
  }, [isOpen, shown]);

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > SWIPE_DISTANCE || velocityY > SWIPE_SPEED) dismiss();
      dragged.set(withTiming(0));
    });
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - shown.get()) * RISE + dragged.get() }] }));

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
        <Animated.View style={[styles.backdrop, fade]}>
          <Pressable style={styles.fill} onPress={dismiss} accessible={false} focusable={false} aria-hidden />
        </Animated.View>
        <Layer isClosing={!isOpen} onHidden={setIsHidden}>
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.place, { paddingTop: insets.top + 24 }]}
          >
            <Animated.View
              onAccessibilityEscape={dismiss}
              style={[styles.sheet, isTall && styles.fill, { paddingBottom: insets.bottom + 12 }, slide]}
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
            </Animated.View>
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
