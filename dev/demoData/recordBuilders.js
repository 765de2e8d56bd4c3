import { BUILT_IN_NETWORKS, OTHER_NETWORK } from '../../src/config/builtInNetworks';
import { createEmptyRecord } from '../../src/domain/recordFields';

export const HOME_ENERGY_PRICE = 0.12;

const EMPTY_TRIP = createEmptyRecord('trips');
const EMPTY_STOP = createEmptyRecord('chargingStops');

export function roundTo(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}

/** Returns 1 in spring and autumn, less in winter and more in summer. */
export function getSeasonalEfficiencyFactor(instant) {
  const date = new Date(instant);
  const monthsSinceMidJanuary = date.getMonth() + (date.getDate() - 15) / 30;
  return 1 - 0.13 * Math.cos((monthsSinceMidJanuary / 12) * 2 * Math.PI);
}

export function buildRecord(tableKey, values) {
  return { ...createEmptyRecord(tableKey), ...values };
}

/** Returns a completed trip. `origin` and `destination` are `{ address, lat, lng }`. */
export function buildTrip({ vehicle, origin, destination, ...values }) {
  return {
    ...EMPTY_TRIP,
    vehicleId: vehicle.id,
    status: 'completed',
    startLat: origin.lat,
    startLng: origin.lng,
    startAddress: origin.address,
    endLat: destination.lat,
    endLng: destination.lng,
    endAddress: destination.address,
    homeEnergyPrice: HOME_ENERGY_PRICE,
    batteryKwh: vehicle.batteryKwh,
    currency: 'USD',
    purpose: 'personal',
    updatedAt: values.endAt,
    ...values,
  };
}

export function buildStop({ vehicle, ...values }) {
  return {
    ...EMPTY_STOP,
    vehicleId: vehicle.id,
    currency: 'USD',
    updatedAt: values.endAt,
    ...values,
  };
}

/** Returns the fields of a stop that come from a public station. */
export function getStationFields({ id, name, operatorId, lat, lng, address }) {
  const network = BUILT_IN_NETWORKS.find(
    ({ externalOperatorId }) => operatorId !== null && externalOperatorId === operatorId,
  );
  const networkId = (network ?? OTHER_NETWORK).id;
  return { networkId, stationName: name, externalStationId: id, lat, lng, address };
}

/** Returns the fields of a stop that come from a saved location. */
export function getSavedLocationFields({ id, name, networkId, lat, lng, address }) {
  return { networkId, stationName: name, savedLocationId: id, lat, lng, address };
}
