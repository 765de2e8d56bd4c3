// A camera is `{ lat, lng, zoom }`. At zoom 0 the Web Mercator world is one tile wide.
export const TILE_SIZE = 256;
export const MIN_ZOOM = 1;
export const MAX_ZOOM = 19;

const MAX_LATITUDE = 85.05;
const EQUATOR_METERS = 40_075_017;
const RADIANS_PER_DEGREE = Math.PI / 180;

export function clampZoom(zoom, maxZoom = MAX_ZOOM) {
  return Math.min(Math.max(zoom, MIN_ZOOM), maxZoom);
}

/** Returns `{ x, y }` in screen points from the north-west corner of the world. */
export function projectPosition({ lat, lng }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const latitude = Math.min(Math.max(lat, -MAX_LATITUDE), MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.asinh(Math.tan(latitude)) / (2 * Math.PI)) * worldSize,
  };
}

/** Returns the position that lies `x` points right of and `y` points below the camera's center. */
export function getPositionAtOffset(camera, { x, y }) {
  const worldSize = TILE_SIZE * 2 ** camera.zoom;
  const mercatorY = 0.5 - (projectPosition(camera, camera.zoom).y + y) / worldSize;
  return {
    lat: Math.atan(Math.sinh(mercatorY * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: camera.lng + (x / worldSize) * 360,
  };
}

export function getMetersPerPoint({ lat, zoom }) {
  return (EQUATOR_METERS * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_SIZE * 2 ** zoom);
}

/** Returns `[west, south, east, north]` of an area of `width` × `height` points around `camera`. */
export function getCameraBounds(camera, { width, height }) {
  const southWest = getPositionAtOffset(camera, { x: -width / 2, y: height / 2 });
  const northEast = getPositionAtOffset(camera, { x: width / 2, y: -height / 2 });
  return [southWest.lng, southWest.lat, northEast.lng, northEast.lat];
}

function getRange(values) {
  const min = values.reduce((first, second) => Math.min(first, second));
  const max = values.reduce((first, second) => Math.max(first, second));
  return { middle: (min + max) / 2, span: max - min };
}

/** Returns the closest camera, up to `maxZoom`, that shows all `positions` in the given size. */
export function fitCamera(positions, { width, height, maxZoom }) {
  const points = positions.map(position => projectPosition(position, 0));
  const directRange = getRange(points.map(({ x }) => x));
  const antimeridianRange = getRange(points.map(({ x }) => (x + TILE_SIZE / 2) % TILE_SIZE));
  const isAcrossAntimeridian = antimeridianRange.span < directRange.span - 1;
  const xRange = isAcrossAntimeridian ? antimeridianRange : directRange;
  const yRange = getRange(points.map(({ y }) => y));

  const { lat, lng } = getPositionAtOffset(
    { lat: 0, lng: isAcrossAntimeridian ? 0 : -180, zoom: 0 },
    { x: xRange.middle, y: yRange.middle - TILE_SIZE / 2 },
  );
  const scale = Math.min(Math.max(width, 1) / xRange.span, Math.max(height, 1) / yRange.span);
  return { lat, lng: lng > 180 ? lng - 360 : lng, zoom: clampZoom(Math.log2(scale), maxZoom) };
}
