import { Pressable, View } from 'react-native';
import { AppText } from '@/components/Shared/AppText';
import { IconButton } from '@/components/Shared/Button';
import { Card } from '@/components/Shared/Card';
import { IconTile } from '@/components/Shared/Icon';
import { summaryOf, type Names } from '@/lib/domain/entry/summary';
import { useRefunded } from '@/lib/hooks/expenses/queries';
import type { Entry } from '@/types/entry';
import { styles } from './style';

/** What was heard, and exactly what Save would store. `onOpen` leads to the fields that are not asked. */
export function Summary({ entry, names, onOpen }: { entry: Entry; names: Names; onOpen?: () => void }) {
  const lines = summaryOf(entry, names, useRefunded(entry.answers.targetId ?? null)?.expense);
  const card = (
    <Card style={styles.summary}>
      <View style={styles.row}>
        <AppText tone="secondary" numberOfLines={6} style={styles.grow}>{`“${entry.heard.transcript}”`}</AppText>
        {onOpen && (
          <IconButton
            kind="quiet"
            label="Open the full form"
            icon="create-outline"
            onPress={onOpen}
            style={styles.open}
          />
        )}
      </View>
      {lines.map(({ icon, color, name, sum, details }, index) => (
        <View key={index} style={styles.row}>
          <IconTile icon={icon} color={color} />
          <View style={styles.grow}>
            <View style={styles.line}>
              <AppText variant="name" style={styles.shrink}>
                {name}
              </AppText>
              <AppText variant="amount" style={styles.shrink}>
                {sum}
              </AppText>
            </View>
            {details ? <AppText variant="caption">{details}</AppText> : null}
          </View>
        </View>
      ))}
    </Card>
  );
  // A finger can tap anywhere on it. A screen reader reads the words, and has the button.
  return onOpen ? (
    <Pressable accessible={false} focusable={false} tabIndex={-1} onPress={onOpen}>
      {card}
    </Pressable>
  ) : (
    card
  );
}
