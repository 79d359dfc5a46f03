import { SIZE } from '@/lib/constants/theme';
import { themedStyles } from '@/lib/hooks/shared/useTheme';

export const useStyles = themedStyles((colors) => ({
  summary: { gap: SIZE.gap, paddingBottom: 4 },
  line: { marginHorizontal: 8, paddingVertical: 2, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  remark: { paddingHorizontal: 8 },
  none: { padding: 8 },
}));
