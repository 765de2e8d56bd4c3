import { LineChart } from 'react-native-gifted-charts';

const MARKER_RADIUS = 3;
const EMPHASIZED_MARKER_RADIUS = 4.5;
const MIN_MARKER_SPACING = 12;

/**
 * Draws `values`, of which a null is a gap, in slots of `slotWidth`. The line bridges a gap, and
 * markers then show which slots hold a value.
 */
export default function LinePlot({ values, slotWidth, color, selectedIndex, axisProps }) {
  const indexes = values.flatMap((value, index) => (value === null ? [] : index));
  const hasGaps = indexes.at(-1) - indexes[0] >= indexes.length;
  const hasRoomForMarkers = axisProps.width / indexes.length >= MIN_MARKER_SPACING;
  const data = indexes.map((index, pointIndex) => {
    const isEmphasized = index === (selectedIndex ?? indexes.at(-1));
    return {
      value: values[index],
      spacing: ((indexes[pointIndex + 1] ?? values.length) - index) * slotWidth,
      hideDataPoint: !isEmphasized && !(hasGaps && hasRoomForMarkers),
      dataPointRadius: isEmphasized ? EMPHASIZED_MARKER_RADIUS : MARKER_RADIUS,
    };
  });

  return (
    <LineChart
      {...axisProps}
      data={data}
      initialSpacing={(indexes[0] + 0.5) * slotWidth}
      // The library ends the area as if the points were evenly spaced.
      spacing={((indexes.at(-1) - indexes[0]) * slotWidth) / Math.max(data.length - 1, 1)}
      areaChart={data.length > 1}
      color={color}
      thickness={2.5}
      strokeLinecap="round"
      dataPointsColor={color}
      dataPointsRadius={EMPHASIZED_MARKER_RADIUS}
      startFillColor={color}
      endFillColor={color}
      startOpacity={0.2}
      endOpacity={0.04}
    />
  );
}
