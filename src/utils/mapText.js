import { joinDetails } from './text';
import { convertToMiles } from '../domain/units';

/** Returns the address or name of a site from listTripSites, or null. */
export function getSiteName({ kind, trip, stop }) {
  if (kind === 'stop') {
    return stop.stationName ?? stop.address;
  }
  return kind === 'start' ? trip.startAddress : trip.endAddress;
}

export function describeRecordCounts(tripCount, stopCount, { formatCount }) {
  return joinDetails(
    tripCount > 0 && formatCount(tripCount, 'trip'),
    stopCount > 0 && formatCount(stopCount, 'charge'),
  );
}

export function describeTripLines(hasSites) {
  return hasSites ? 'Dashed lines aren’t the roads driven.' : 'No position was logged.';
}

/** The server measures in kilometers. */
export function formatKilometers(km, { formatDistance }) {
  return formatDistance(convertToMiles(km, 'km'));
}
