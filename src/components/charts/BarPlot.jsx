import { BarChart } from 'react-native-gifted-charts';

const MAX_BAR_WIDTH = 40;
const BAR_SHARE_OF_SLOT = 0.66;

/** Draws `values` in slots of `slotWidth`. A null leaves its slot empty. */
export default function BarPlot({ values, slotWidth, color, axisProps }) {
  const barWidth = Math.min(slotWidth * BAR_SHARE_OF_SLOT, MAX_BAR_WIDTH);
  const spacing = slotWidth - barWidth;
  const radius = Math.min(barWidth / 3, 6);
  // The library pads two nested views with `initialSpacing`, so an empty bar makes the margin.
  const leadingSpacer = { value: 0, barWidth: spacing / 2, spacing: 0 };

  return (
    <BarChart
      {...axisProps}
      data={[leadingSpacer, ...values.map(value => ({ value: value ?? 0 }))]}
      barWidth={barWidth}
      spacing={spacing}
      initialSpacing={0}
      frontColor={color}
      barBorderTopLeftRadius={radius}
      barBorderTopRightRadius={radius}
      disablePress
    />
  );
}
