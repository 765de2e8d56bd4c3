import { getSiteName } from './mapText';
import { describeStopEnergy } from './stopText';
import { joinDetails } from './text';
import { FAST_CHARGER_KW, ULTRA_FAST_CHARGER_KW } from '../domain/chargerPower';

const SITE_KINDS = {
  start: { name: 'Start', appearance: { tone: 'primary' } },
  stop: { name: 'Charge', appearance: { tone: 'accent', icon: 'lightning-bolt' } },
  end: { name: 'End', appearance: { tone: 'primary', icon: 'flag-checkered' } },
};

/** `site` is from listTripSites. */
export function createSitePin(site) {
  const { name, appearance } = SITE_KINDS[site.kind];
  return { ...site, label: joinDetails(name, getSiteName(site)), appearance };
}

/** Turns the pin of a stop, from createSitePin, into one that shows the stop's energy. */
export function addStopEnergy(pin, formatter) {
  const text = describeStopEnergy(pin.stop, formatter);
  return {
    ...pin,
    label: joinDetails(pin.label, text),
    appearance: { tone: pin.appearance.tone, text, hasPointer: true },
  };
}

/** `kind` is 'start' or 'end', and `location` is `{ name, lat, lng }`. */
export function createLocationPin(kind, { name, lat, lng }) {
  return { id: kind, lat, lng, label: name, appearance: SITE_KINDS[kind].appearance };
}

/** The center of a search lies under the chargers, which it would keep from being pressed. */
export function createCenterPin(center) {
  const pin = createLocationPin('start', center);
  return { ...pin, appearance: { ...pin.appearance, hasHalo: true }, zIndex: 0 };
}

export function getPowerTone(kw) {
  if (kw >= ULTRA_FAST_CHARGER_KW) {
    return 'accent';
  }
  return kw >= FAST_CHARGER_KW ? 'primary' : 'success';
}

/** `connector` is from findFastestConnector. An assumed power colours the pin, but is not shown. */
export function createStationPin(station, connector, { formatPower }) {
  const hasPower = connector !== null && !connector.isPowerAssumed;
  const text = hasPower ? formatPower(connector.kw) : undefined;
  return {
    id: station.id,
    lat: station.lat,
    lng: station.lng,
    label: joinDetails(station.name, text),
    appearance: {
      tone: getPowerTone(connector?.kw),
      icon: hasPower ? undefined : 'ev-station',
      text,
      hasPointer: true,
    },
  };
}
