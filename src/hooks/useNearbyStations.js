import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import useFormatter from './useFormatter';
import { findFastestConnector } from '../domain/chargerPower';
import { useListStationsQuery } from '../store/lookupEndpoints';
import { createCenterPin, createStationPin } from '../utils/mapPins';

/** Returns the `query` for the `stations` around `center`, if any, and MapCanvas's props. */
export default function useNearbyStations(center, { radiusKm, connector, minKw }) {
  const formatter = useFormatter();
  const query = useListStationsQuery(
    center
      ? {
          lat: center.lat,
          lng: center.lng,
          radiusKm,
          ...(connector && { connector }),
          ...(minKw && { minKw }),
        }
      : skipToken,
  );
  const stations = query.currentData;

  // The previous pins stay until the new ones arrive, so that the camera moves only once.
  const shownStations = query.isError ? undefined : query.data;
  const map = useMemo(() => {
    const pins = (shownStations ?? []).map(station =>
      createStationPin(station, findFastestConnector(station, connector && [connector]), formatter),
    );
    const fixedPins = center ? [createCenterPin(center)] : [];
    return { pins, fixedPins, focus: [...fixedPins, ...pins] };
  }, [center, connector, formatter, shownStations]);

  return { query, stations, map };
}
