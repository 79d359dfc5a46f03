import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { PieChart } from 'react-native-gifted-charts/dist/PieChart';
import { useTheme } from '@/lib/hooks/shared/useTheme';
import { BARS, DONUT } from './style';

export interface Segment {
  value: number;
  color: string;
}

export function Donut({ slices }: { slices: Segment[] }) {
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

/** Each bar stands in the middle of an equal part of the width, with its segments from the bottom up. */
export function Bars({ bars, most, width }: { bars: Segment[][]; most: number; width: number }) {
  const { hairline } = useTheme();
  const slot = width / bars.length;
  const barWidth = Math.min(BARS.widest, 0.7 * slot);
  return (
    <BarChart
      stackData={bars.map((stacks) => ({ stacks }))}
      maxValue={most}
      noOfSections={2}
      width={width}
      height={BARS.height}
      barWidth={barWidth}
      spacing={slot - barWidth}
      initialSpacing={(slot - barWidth) / 2}
      endSpacing={0}
      stackBorderTopLeftRadius={4}
      stackBorderTopRightRadius={4}
      rulesColor={hairline}
      xAxisColor={hairline}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      hideYAxisText
      disablePress
      disableScroll
    />
  );
}
