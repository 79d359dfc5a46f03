import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { Icon } from '@/components/Shared/Icon';
import { BAR_TEXT_SCALE } from '@/lib/constants/theme';

interface Props {
  uri: string | null;
  label: string;
  isThumbnail?: boolean;
}

const NOT_HERE = {
  icon: 'cloud-download-outline',
  short: 'Not here yet',
  long: 'This photo is not on this device yet. It will appear once it has synced.',
} as const;

const DAMAGED = {
  icon: 'image-outline',
  short: 'Damaged',
  long: 'This photo is damaged and cannot be shown. Delete it and add it again.',
} as const;

/** Fills its parent with a photo, or with the reason that there is none to show. */
export function Picture({ uri, label, isThumbnail = false }: Props) {
  const [failedUri, setFailedUri] = useState<string | null>(null);
  if (uri === null || uri === failedUri) {
    const { icon, short, long } = uri === null ? NOT_HERE : DAMAGED;
    return (
      <View style={[styles.absent, !isThumbnail && styles.roomy]}>
        <Icon name={icon} size={isThumbnail ? 22 : 40} tone="secondary" />
        <AppText
          variant={isThumbnail ? 'badge' : 'body'}
          tone="secondary"
          isCentered
          maxFontSizeMultiplier={isThumbnail ? BAR_TEXT_SCALE : undefined}
        >
          {isThumbnail ? short : long}
        </AppText>
      </View>
    );
  }
  return (
    <View style={styles.picture}>
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        accessible={!isThumbnail}
        contentFit={isThumbnail ? 'cover' : 'contain'}
        // Zoom needs every pixel.
        allowDownscaling={isThumbnail}
        // The default keeps a copy on disk, which would outlive a deleted receipt.
        cachePolicy="memory"
        onError={() => setFailedUri(uri)}
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would drag the image itself instead of swiping.
  picture: { flex: 1, pointerEvents: 'none' },
  absent: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 4, paddingTop: 24 },
  roomy: { gap: 12, padding: 40 },
});
