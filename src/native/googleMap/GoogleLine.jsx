import { memo } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polyline } from 'react-native-maps';

import { convertToCoordinate } from './coordinates';
import { sumBy } from '../../domain/arithmetic';
import { calculateDistanceKm } from '../../domain/geography';
import { getMetersPerPoint } from '../../domain/mapCamera';

const DASH_LENGTH = 7;

// iOS allocates an object for each dash of a line, on screen or not.
const MAX_DASH_COUNT = 400;

/** Android measures a dash in pixels, and iOS in meters on the ground. */
function getDashLength(points, zoom) {
  if (Platform.OS === 'android') {
    return DASH_LENGTH * PixelRatio.get();
  }
  const legsKm = points.slice(1).map((point, index) => calculateDistanceKm(points[index], point));
  return Math.max(
    DASH_LENGTH * getMetersPerPoint({ lat: points[0].lat, zoom }),
    sumBy(legsKm, legKm => legKm * 1000) / MAX_DASH_COUNT,
  );
}

function GoogleLine({ line, zoom }) {
  const { points, color, width, isDashed } = line;
  return (
    <Polyline
      coordinates={points.map(convertToCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      // With a round cap, Android draws dots in place of dashes.
      lineCap={isDashed ? 'butt' : 'round'}
      lineDashPattern={isDashed ? Array(2).fill(getDashLength(points, zoom)) : undefined}
    />
  );
}

export default memo(GoogleLine);
