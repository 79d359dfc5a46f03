import type { ViewProps, ViewStyle } from 'react-native';

/** A number that views follow without their parent being drawn again. */
export interface Motion {
  /** Where it is, or is heading. */
  target(): number;
  /** Eases there over `ms`, or jumps. */
  moveTo(value: number, ms?: number): void;
}

export interface MovingProps extends ViewProps {
  by: Motion;
  /** A worklet, and linear in the value, since a browser eases between its results. */
  styleAt: (value: number) => ViewStyle;
}
