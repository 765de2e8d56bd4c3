import { useState } from 'react';

import useCurrentPosition from './useCurrentPosition';
import useNetworks from './useNetworks';
import useSavedLocations from './useSavedLocations';
import { findSiteAt, hasPosition, SAME_SITE_RADIUS_KM } from '../domain/geography';
import { createSavedLocationSite, createStationSite, isSiteUndecided } from '../domain/stopSites';
import { useLazyListStationsQuery } from '../store/lookupEndpoints';

function getSiteKey({ networkId, stationName, lat, lng }) {
  return JSON.stringify([networkId, stationName, lat, lng]);
}

/**
 * Fills in the site of a form from useStopForm with the saved location or the nearest station at a
 * position. Saving never waits for it. `result` is null before any search, and otherwise has the
 * `station`, which is null when there is none, or the `error`.
 */
export default function useStationDetection(form, initialStation) {
  const { getValues } = form.methods;
  const { networks } = useNetworks();
  const savedLocations = useSavedLocations();
  const { findPosition, isDenied, isLocating, error: positionError } = useCurrentPosition();
  const [listStations, { isFetching }] = useLazyListStationsQuery();
  const [result, setResult] = useState(initialStation ? { station: initialStation } : null);

  async function searchStations({ lat, lng }, options) {
    const siteKey = getSiteKey(getValues());
    const { data, error } = await listStations({ lat, lng, radiusKm: SAME_SITE_RADIUS_KM });
    // A late answer never replaces what the person entered meanwhile.
    if (getSiteKey(getValues()) !== siteKey) {
      setResult(null);
      return;
    }
    const station = error ? null : (data[0] ?? null);
    setResult({ station, error, isDetected: true });
    if (station) {
      const site = createStationSite(station, networks);
      form.setValues({ ...site, address: site.address ?? getValues('address') }, options);
    }
  }

  /** A stored stop is looked up where it took place, and any other where the device is. */
  async function detectSite() {
    const stop = getValues();
    setResult(null);
    const position = stop.id !== null && hasPosition(stop) ? stop : await findPosition();
    const savedLocation = position && findSiteAt(savedLocations, position);
    if (savedLocation) {
      form.setValues(createSavedLocationSite(savedLocation));
    } else if (position) {
      await searchStations(position);
    }
  }

  /** Takes LocationField's GPS fix, and leaves alone a site that the person has named. */
  function suggestSite({ position, savedLocation }) {
    if (!isSiteUndecided(getValues(), savedLocation?.networkId)) {
      return;
    }
    if (savedLocation) {
      const { networkId, stationName, savedLocationId } = createSavedLocationSite(savedLocation);
      form.setValues({ networkId, stationName, savedLocationId }, { isAutomatic: true });
    } else {
      searchStations(position, { isAutomatic: true });
    }
  }

  const isResultCurrent = !result?.station || result.station.id === form.stop.externalStationId;
  return {
    result: isResultCurrent ? result : null,
    isSearching: isLocating || isFetching,
    isDenied,
    positionError,
    detectSite,
    suggestSite,
  };
}
