import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '@/lib/constants/theme';

/** How much of the screen the glass bars cover. Content scrolls behind them, so it pads by this. */
export function usePageInsets() {
  const { top, bottom } = useSafeAreaInsets();
  return { header: top + SIZE.header, tabBar: bottom + SIZE.tabBar, homeBar: bottom };
}
