import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** For a button that is one of a set of choices. */
  isSelected?: boolean;
}

const SELECTED_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** The base of everything that can be tapped: a button, unless told otherwise, that shows its press. */
export function Tappable({ onPress, style, isSelected, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...{ [SELECTED_STATE]: isSelected }}
      {...props}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
