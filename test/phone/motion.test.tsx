import { render, renderHook, screen } from '@testing-library/react-native';
import { shiftedBy } from '@/components/Shared/movingStyles';
import { Moving, useMotion } from '@/lib/platform/motion';

test.each([0, 200])('a view follows its motion, eased over %i ms', (ms) => {
  const motion = renderHook(() => useMotion(1)).result.current;
  const view = () => <Moving testID="view" by={motion} styleAt={shiftedBy(10)} />;
  render(view());
  expect(screen.getByTestId('view')).toHaveStyle({ transform: [{ translateX: 10 }] });

  motion.moveTo(3, ms);
  // The library's mock works a style out only at a render.
  screen.rerender(view());
  expect(screen.getByTestId('view')).toHaveStyle({ transform: [{ translateX: 30 }] });
  expect(motion.target()).toBe(3);
});
