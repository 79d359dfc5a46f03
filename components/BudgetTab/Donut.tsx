import { PieChart } from 'react-native-gifted-charts/dist/PieChart';
import { useTheme } from '@/lib/hooks/useTheme';
import { DONUT } from './style';

export default function Donut({ slices }: { slices: { value: number; color: string }[] }) {
  const { page, hairline } = useTheme();
  return (
    <PieChart
      donut
      data={slices.length > 0 ? slices : [{ value: 1, color: hairline }]}
      radius={DONUT.radius}
      innerRadius={DONUT.hole}
      innerCircleColor={page}
      extraRadius={0}
    />
  );
}
