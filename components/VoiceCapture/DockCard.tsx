import type { ReactNode } from 'react';
import { Platform, ScrollView, View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { IconButton } from '@/components/Shared/Button';
import { Icon } from '@/components/Shared/Icon';
import type { Reply } from '@/types/entry';
import { useStyles } from './style';

const LOOKS = {
  done: { name: 'checkmark-circle', tone: 'good' },
  answer: { name: 'chatbubble-ellipses', tone: 'accentText' },
  nothing: { name: 'remove-circle', tone: 'warning' },
} as const;

interface Props extends Pick<Reply, 'kind' | 'title' | 'detail'> {
  testID: string;
  actions: ReactNode;
  children?: ReactNode;
  onUse: () => void;
  onDismiss: () => void;
}

export function DockCard({ kind, title, detail, testID, actions, children, onUse, onDismiss }: Props) {
  const styles = useStyles();
  return (
    <View
      testID={testID}
      style={[styles.float, styles.card]}
      onFocus={onUse}
      onStartShouldSetResponderCapture={() => {
        onUse();
        return false;
      }}
    >
      {/* With large text on a small screen this part scrolls, and the buttons stay. */}
      <ScrollView
        style={styles.cardText}
        contentContainerStyle={styles.cardLines}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        tabIndex={0}
      >
        <View style={styles.row}>
          <Icon {...LOOKS[kind]} size={28} />
          <View style={styles.grow}>
            <AppText variant="name" numberOfLines={children ? 2 : undefined}>
              {title}
            </AppText>
            {detail ? <AppText variant="caption">{detail}</AppText> : null}
          </View>
        </View>
        {children}
      </ScrollView>
      <View style={styles.cardActions}>
        {actions}
        <IconButton kind="quiet" label="Dismiss" icon="close" onPress={onDismiss} />
      </View>
    </View>
  );
}

/** A browser announces only what appears inside a region that was already there. A phone is told directly. */
export function Announced({ children }: { children: ReactNode }) {
  return (
    <View style={useStyles().shrink} aria-live={Platform.OS === 'web' ? 'polite' : undefined}>
      {children}
    </View>
  );
}
