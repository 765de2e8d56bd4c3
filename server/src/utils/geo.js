const EARTH_RADIUS_KM = 6371.0088;

function toRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

function wrapLongitude(degrees) {
  return degrees - 360 * Math.round(degrees / 360);
}

export function isValidPosition({ lat, lng }) {
  return (
    Number.isFinite(lat) && Number.isFinite(lng) && Math.abs(lat) <= 90 && Math.abs(lng) <= 180
  );
}

/**
 * Formats a position as a PostgreSQL `point` literal, whose x is the longitude. Seven decimals are
 * a centimeter, and PostgreSQL raises an underflow error on much smaller differences.
 */
export function toPointLiteral({ lat, lng }) {
  return `(${lng.toFixed(7)},${lat.toFixed(7)})`;
}

function getDistanceKm(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
}

function interpolatePosition(from, to, fraction) {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * fraction),
  };
}

/** Returns `segmentCount + 1` positions at equal distances along a path of two or more. */
export function resamplePath(path, segmentCount) {
  const offsetsKm = [0];
  for (let index = 1; index < path.length; index++) {
    offsetsKm.push(offsetsKm[index - 1] + getDistanceKm(path[index - 1], path[index]));
  }
  const samples = [];
  let index = 1;
  for (let sampleIndex = 0; sampleIndex < segmentCount; sampleIndex++) {
    const targetKm = (offsetsKm.at(-1) * sampleIndex) / segmentCount;
    while (offsetsKm[index] < targetKm) {
      index++;
    }
    const lengthKm = offsetsKm[index] - offsetsKm[index - 1];
    const fraction = lengthKm === 0 ? 0 : (targetKm - offsetsKm[index - 1]) / lengthKm;
    samples.push(interpolatePosition(path[index - 1], path[index], fraction));
  }
  return [...samples, path.at(-1)];
}
