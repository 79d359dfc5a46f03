// What a `Moving` view can make of its value.

export function faded(opacity: number) {
  'worklet';
  return { opacity };
}

export function lowered(translateY: number) {
  'worklet';
  return { transform: [{ translateY }] };
}

export function scaled(scale: number) {
  'worklet';
  return { transform: [{ scale }] };
}

export const shiftedBy = (step: number) => (steps: number) => {
  'worklet';
  return { transform: [{ translateX: steps * step }] };
};
