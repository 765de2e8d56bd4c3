import { getSiteName } from './mapText';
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

/** `kind` is 'start' or 'end', and `location` is `{ name, lat, lng }`. */
export function createLocationPin(kind, { name, lat, lng }) {
  return { id: kind, lat, lng, label: name, appearance: SITE_KINDS[kind].appearance };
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
    station,
  };
}
