import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Glass } from '@/components/Shared/Glass';
import { Icon, type IconName } from '@/components/Shared/Icon';
import { shiftedBy } from '@/components/Shared/movingStyles';
import { Tappable } from '@/components/Shared/Tappable';
import { ToastSlot } from '@/components/Shared/Toasts';
import { BAR_TEXT_SCALE, RADIUS, SIZE } from '@/lib/constants/theme';
import { usePageInsets } from '@/lib/hooks/shared/usePageInsets';
import { themedStyles } from '@/lib/hooks/shared/useTheme';
import { Moving, useMotion } from '@/lib/platform/motion';
import type { TripTabRoutes } from '@/types/routes';

const SLIDE_MS = 300;

const ICONS: Record<keyof TripTabRoutes, IconName> = {
  Expenses: 'receipt-outline',
  Map: 'map-outline',
  Budget: 'pie-chart-outline',
  People: 'people-outline',
};

export function TabBar({ state: { routes, index }, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const { tabBar } = usePageInsets();
  const [tabWidth, setTabWidth] = useState(0);
  const place = useMotion(index);
  useEffect(() => place.moveTo(index, SLIDE_MS), [index, place]);
  return (
    <>
      {/* The Expenses tab has its own, above the talk button. */}
      {routes[index]?.name !== 'Expenses' && (
        <View style={[styles.toast, { bottom: tabBar }]}>
          <ToastSlot />
        </View>
      )}
      <View
        style={[styles.bar, { height: tabBar }]}
        onLayout={({ nativeEvent }) => setTabWidth(nativeEvent.layout.width / routes.length)}
      >
        <Glass />
        <Moving by={place} styleAt={shiftedBy(tabWidth)} style={[styles.track, { width: `${100 / routes.length}%` }]}>
          <View style={styles.highlight} />
        </Moving>
        <View role="tablist" style={styles.tabs}>
          {routes.map(({ key, name }, position) => {
            const tone = position === index ? 'accentText' : 'secondary';
            return (
              <Tappable
                key={key}
                role="tab"
                aria-label={name}
                aria-selected={position === index}
                onPress={() => navigation.dispatch(CommonActions.navigate(name, undefined, { merge: true }))}
                style={styles.tab}
              >
                <Icon name={ICONS[name as keyof TripTabRoutes]} size={22} tone={tone} />
                <AppText
                  variant="badge"
                  tone={position === index ? 'text' : 'secondary'}
                  maxFontSizeMultiplier={BAR_TEXT_SCALE}
                >
                  {name}
                </AppText>
              </Tappable>
            );
          })}
        </View>
      </View>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    overflow: 'hidden',
    borderTopWidth: 1,
    borderTopColor: colors.accentEdge,
  },
  toast: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  tabs: { flexDirection: 'row', height: SIZE.tabBar },
  tab: { flex: 1, alignItems: 'center', gap: 6, paddingTop: 9 },
  track: { position: 'absolute', top: 5, alignItems: 'center' },
  highlight: {
    width: 54,
    height: 32,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.accentEdge,
  },
}));
