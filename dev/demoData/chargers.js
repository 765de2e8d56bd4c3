import { addMinutes } from 'date-fns/addMinutes';

import { getSavedLocationFields, getStationFields } from './recordBuilders';
import { getPlace } from '../demoRegion/places';

const PRICES_PER_KWH = { Tesla: 0.39, 'Electrify America': 0.56, EVgo: 0.59, ChargePoint: 0.42 };
const DEFAULT_PRICE_PER_KWH = 0.48;
const AC_EFFICIENCY = 0.92;
const DC_EFFICIENCY = 0.95;

/** The share of its peak power that a battery accepts, by the level below which it applies. */
const CHARGING_CURVE = [
  { belowPct: 50, powerShare: 0.8 },
  { belowPct: 80, powerShare: 0.55 },
  { belowPct: 85, powerShare: 0.32 },
  { belowPct: 100, powerShare: 0.15 },
];

function getTariffPrice(savedLocation, instant) {
  const { pricePerKwh, offPeakPricePerKwh, offPeakStartMinute, offPeakEndMinute } = savedLocation;
  const date = new Date(instant);
  const minute = date.getHours() * 60 + date.getMinutes();
  const isOffPeak =
    offPeakPricePerKwh !== null && (minute >= offPeakStartMinute || minute < offPeakEndMinute);
  return isOffPeak ? offPeakPricePerKwh : pricePerKwh;
}

export function createSavedLocationCharger(savedLocation, kw) {
  return {
    fields: getSavedLocationFields(savedLocation),
    efficiency: AC_EFFICIENCY,
    getKw: () => kw,
    getPricePerKwh: instant => getTariffPrice(savedLocation, instant),
  };
}

export function createMarketCharger(network) {
  const { lat, lng, address } = getPlace('market');
  return {
    fields: { networkId: network.id, stationName: 'Cannery Street Market', lat, lng, address },
    efficiency: AC_EFFICIENCY,
    getKw: () => 7.2,
    getPricePerKwh: () => 0.25,
  };
}

export function createFastCharger(station, maxChargingKw) {
  return {
    fields: getStationFields(station),
    efficiency: DC_EFFICIENCY,
    getKw(batteryPct) {
      const { powerShare } = CHARGING_CURVE.find(({ belowPct }) => batteryPct < belowPct);
      return Math.min(station.kw * 0.92, maxChargingKw * powerShare);
    },
    getPricePerKwh: () => PRICES_PER_KWH[station.operatorName] ?? DEFAULT_PRICE_PER_KWH,
  };
}

/** Charges one percentage point at a time, since power and price both change on the way. */
export function simulateCharge(charger, { startAt, startPct, endPct, capacityKwh }) {
  const kwhPerPoint = capacityKwh / 100 / charger.efficiency;
  let minutes = 0;
  let cost = 0;
  for (let batteryPct = startPct; batteryPct < endPct; batteryPct++) {
    cost += kwhPerPoint * charger.getPricePerKwh(addMinutes(startAt, minutes));
    minutes += (kwhPerPoint / charger.getKw(batteryPct)) * 60;
  }
  return { kwh: kwhPerPoint * (endPct - startPct), cost, minutes };
}
