import { joinDetails } from './text';
import { convertToMiles } from '../domain/units';

const FEET_PER_MILE = 5280;
const METERS_PER_KM = 1000;

const LEVEL_NAMES = { level1: 'Level 1', level2: 'Level 2', dcFast: 'DC fast' };

/** Under 1,000 ft or m a distance is rounded to tens, since GPS is no more precise. */
export function formatStationDistance(distanceKm, { unit, formatNumber, formatDistance }) {
  const miles = convertToMiles(distanceKm, 'km');
  const [shortDistance, shortUnit] =
    unit === 'km' ? [distanceKm * METERS_PER_KM, 'm'] : [miles * FEET_PER_MILE, 'ft'];
  const roundedDistance = Math.max(Math.round(shortDistance / 10) * 10, 10);
  return roundedDistance < 1000
    ? `${formatNumber(roundedDistance)} ${shortUnit}`
    : formatDistance(miles);
}

/** Returns the power of a connector, its level when the source gives no power, or undefined. */
function describeConnectorPower({ kw, level }, { formatPower }) {
  return kw === null ? LEVEL_NAMES[level] : formatPower(kw);
}

export function describeConnector(connector, formatter) {
  return joinDetails(connector.type, describeConnectorPower(connector, formatter));
}

/** Returns the station's fastest connector, as in "CCS · 350 kW", or an empty string. */
export function describeFastestConnector({ connectors }, formatter) {
  return connectors.length > 0 ? describeConnector(connectors[0], formatter) : '';
}
