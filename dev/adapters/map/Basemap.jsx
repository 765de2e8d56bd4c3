import { useTheme } from 'react-native-paper';
import { G, Path, Text } from 'react-native-svg';

import coastline from '../../../server/dev/demoRegion/coastline.json';
import roads from '../../../server/dev/demoRegion/roads.json';
import towns from '../../../server/dev/demoRegion/towns.json';
import { FONT_FAMILIES } from '../../../src/config/theme';

const ROAD_WIDTHS = { motorway: 5, trunk: 4, primary: 3 };
const MINOR_ROAD_WIDTH = 2.5;
const STREET_ZOOM = 10.5;
const BLOCK_DEGREES = 0.006;
const BLOCK_COUNT = 8;
const LABEL_SIZE = { width: 84, height: 22 };
const LABEL_OFFSET = 20;

function convertPoints(points) {
  return points.map(([lat, lng]) => ({ lat, lng }));
}

// The demo region's coast is continued to the north and south, so that the ocean has no edge.
const OCEAN = convertPoints([
  [60, -170],
  [60, -141],
  [48.4, -124.7],
  ...coastline,
  [40.4, -124.4],
  [34.5, -120.6],
  [23, -110],
  [23, -170],
]);

/** Returns a round grid of decorative streets around `town`. */
function createStreets(town) {
  const getPosition = (row, column) => ({
    lat: town.lat + row * BLOCK_DEGREES,
    lng: town.lng + column * BLOCK_DEGREES * 1.4,
  });
  return Array.from({ length: 2 * BLOCK_COUNT - 1 }, (_, index) => {
    const offset = index + 1 - BLOCK_COUNT;
    const reach = Math.sqrt(BLOCK_COUNT ** 2 - offset ** 2);
    return [
      [getPosition(offset, -reach), getPosition(offset, reach)],
      [getPosition(-reach, offset), getPosition(reach, offset)],
    ];
  }).flat();
}

const STREETS = towns.flatMap(createStreets);

function isLabelCovered({ x, y }, markerAreas) {
  const centerX = x + LABEL_OFFSET + LABEL_SIZE.width / 2;
  return markerAreas.some(
    area =>
      Math.abs(area.x - centerX) < (LABEL_SIZE.width + area.width) / 2 &&
      Math.abs(area.y - y) < (LABEL_SIZE.height + area.height) / 2,
  );
}

/** A label is left out when it would overlap an earlier one or a marker. */
function layOutLabels(getScreenPoint, markerAreas) {
  const labels = [];
  for (const town of towns) {
    const { x, y } = getScreenPoint(town);
    const isOverlapping = labels.some(
      label =>
        Math.abs(label.x - x) < LABEL_SIZE.width && Math.abs(label.y - y) < LABEL_SIZE.height,
    );
    if (!isOverlapping && !isLabelCovered({ x, y }, markerAreas)) {
      labels.push({ name: town.name, x, y });
    }
  }
  return labels;
}

export default function Basemap({ zoom, markerAreas, getScreenPoint, buildPath }) {
  const { colors } = useTheme();
  const roadScale = Math.min(Math.max((zoom - 3) / 7, 0.3), 1.6);

  return (
    <>
      <Path d={buildPath(OCEAN)} fill={colors.mapWater} />
      <G fill="none" stroke={colors.mapRoad} strokeLinecap="round" strokeLinejoin="round">
        {zoom >= STREET_ZOOM && (
          <Path d={STREETS.map(buildPath).join('')} strokeWidth={roadScale} opacity={0.75} />
        )}
        {roads.map((road, index) => (
          <Path
            key={index}
            d={buildPath(convertPoints(road.points))}
            strokeWidth={(ROAD_WIDTHS[road.highway] ?? MINOR_ROAD_WIDTH) * roadScale}
          />
        ))}
      </G>
      <G fill={colors.onSurfaceVariant} fontFamily={FONT_FAMILIES.medium} fontSize={11}>
        {layOutLabels(getScreenPoint, markerAreas).map(({ name, x, y }) => (
          <Text key={name} x={x + LABEL_OFFSET} y={y + 4}>
            {name}
          </Text>
        ))}
      </G>
    </>
  );
}
