import polyline from '@mapbox/polyline';
import { useMemo } from 'react';

import useFormatter from './useFormatter';
import { findFastestConnector } from '../domain/chargerPower';
import { createLocationPin, createStationPin } from '../utils/mapPins';

const OTHER_CHARGER = { tone: 'success', isSmall: true };

/**
 * Returns MapCanvas's props for a planned route, and the route's `stations` that fit one of
 * `connectors`, or all of them when the plugs are unknown. Only the planned `stops` show their
 * power, so that the other chargers do not hide the line.
 */
export default function useRouteMap({ origin, destination, route, connectors, stops }) {
  const formatter = useFormatter();

  const { endPins, lines, focus } = useMemo(() => {
    const pins = [
      origin && createLocationPin('start', origin),
      destination && createLocationPin('end', destination),
    ].filter(Boolean);
    const points = route ? polyline.decode(route.polyline).map(([lat, lng]) => ({ lat, lng })) : [];
    return {
      endPins: pins,
      lines: points.length > 1 ? [{ key: 'route', points, isDashed: false }] : [],
      focus: [...pins, ...points],
    };
  }, [destination, origin, route]);

  return useMemo(() => {
    const stations = (route?.stations ?? []).filter(
      station => !connectors?.length || findFastestConnector(station, connectors),
    );
    const stopPins = (stops ?? []).map(({ station, connector }) => {
      const pin = createStationPin(station, connector, formatter);
      return { ...pin, appearance: { ...pin.appearance, tone: 'accent' } };
    });
    const pins = stations
      .filter(station => !stopPins.some(pin => pin.id === station.id))
      .map(({ id, name, lat, lng }) => ({ id, lat, lng, label: name, appearance: OTHER_CHARGER }));
    const fixedPins = [...endPins, ...stopPins];
    return { stations, map: { focus, lines, pins, fixedPins, clusterAppearance: OTHER_CHARGER } };
  }, [connectors, endPins, focus, formatter, lines, route, stops]);
}
