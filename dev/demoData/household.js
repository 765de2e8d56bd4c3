import { buildRecord } from './recordBuilders';
import { HOME_NETWORK, WORK_NETWORK } from '../../src/config/builtInNetworks';
import { getPlace } from '../demoRegion/places';

/** `fields` go into the vehicle's record; the other values drive the simulation. */
export const VEHICLE_PROFILES = {
  commuter: {
    fields: {
      name: 'Blue Ioniq',
      make: 'Hyundai',
      model: 'Ioniq 5',
      year: 2024,
      vin: 'KM8KN4DE9RU100123',
      batteryKwh: 77.4,
      connectors: ['CCS', 'J1772'],
    },
    initialOdometer: 2140,
    milesPerKwh: 3.95,
    maxChargingKw: 220,
  },
  family: {
    fields: {
      name: 'Family Model Y',
      make: 'Tesla',
      model: 'Model Y',
      year: 2023,
      vin: '7SAYGDEE2PA100123',
      batteryKwh: 75,
      connectors: ['Tesla', 'CCS', 'J1772'],
    },
    initialOdometer: 14630,
    milesPerKwh: 3.7,
    maxChargingKw: 190,
  },
  business: {
    fields: {
      name: 'Work Bolt',
      make: 'Chevrolet',
      model: 'Bolt EV',
      year: 2020,
      vin: '1G1FY6S09L4100123',
      batteryKwh: 65,
      connectors: ['CCS', 'J1772'],
    },
    initialOdometer: 38915,
    milesPerKwh: 4.4,
    maxChargingKw: 55,
  },
};

/** Returns the household's custom network and its saved locations. */
export function createChargingSites(random, updatedAt) {
  function buildSavedLocation(placeKey, values) {
    const { lat, lng, address } = getPlace(placeKey);
    const commonValues = { id: random.createId(), lat, lng, address, currency: 'USD', updatedAt };
    return buildRecord('savedLocations', { ...commonValues, ...values });
  }

  return {
    customNetwork: buildRecord('networks', {
      id: random.createId(),
      name: 'Cannery Co-op',
      updatedAt,
    }),
    home: buildSavedLocation('home', {
      name: 'Home',
      networkId: HOME_NETWORK.id,
      pricePerKwh: 0.21,
      offPeakPricePerKwh: 0.1,
      offPeakStartMinute: 21 * 60,
      offPeakEndMinute: 7 * 60,
    }),
    work: buildSavedLocation('work', { name: 'Work', networkId: WORK_NETWORK.id, pricePerKwh: 0 }),
  };
}
