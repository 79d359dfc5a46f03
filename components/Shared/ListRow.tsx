import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type Tone } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Partial<Omit<TappableProps, 'children'>> {
  title: string;
  detail?: string;
  value?: string;
  tone?: Tone;
  icon?: IconName;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron. Null for nothing. */
  trailing?: ReactNode;
}

/** A row of a card or a sheet. Tappable, with a chevron, when it has `onPress`. */
export function ListRow({ title, detail, value, tone, icon, leading, trailing, onPress, ...props }: Props) {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} tone={tone ?? 'accentText'} />)}
      <View style={styles.words}>
        <View style={styles.titles}>
          <AppText tone={tone}>{title}</AppText>
          {detail ? <AppText variant="caption">{detail}</AppText> : null}
        </View>
        {value ? (
          <AppText tone="secondary" style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined ? onPress && <Icon name="chevron-forward" size={16} tone="secondary" /> : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable {...props} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  );
}

interface CheckProps extends Omit<Props, 'onPress' | 'trailing'> {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckRow({ isChecked, onChange, ...props }: CheckProps) {
  return (
    <ListRow
      {...props}
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      trailing={<CheckMark isChecked={isChecked} />}
    />
  );
}

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return (
    <Icon
      name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      tone={isChecked ? 'accentText' : 'secondary'}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: 48, paddingVertical: 6 },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  titles: { flexShrink: 1, gap: 2 },
  value: { flexShrink: 1 },
});
