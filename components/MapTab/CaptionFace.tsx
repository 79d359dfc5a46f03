import { View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import type { Caption } from '@/lib/domain/places/captions';
import { useStyles } from './style';

/** Fills the caption's box, with the words at the end that is nearest their pin. */
export function CaptionFace({ caption: { title, amount, side, width, height } }: { caption: Caption }) {
  const styles = useStyles();
  const alignItems = side === 0 ? 'center' : side < 0 ? 'flex-end' : 'flex-start';
  const line = { variant: 'badge', numberOfLines: 1, allowFontScaling: false, style: styles.captionLine } as const;
  return (
    <View collapsable={false} style={{ width, height, alignItems }}>
      <View style={styles.caption}>
        <AppText {...line}>{title}</AppText>
        {amount && (
          <AppText {...line} tone="accentText">
            {amount}
          </AppText>
        )}
      </View>
    </View>
  );
}
