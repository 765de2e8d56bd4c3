import Supercluster from 'supercluster';

import { getCameraBounds, MAX_ZOOM, TILE_SIZE } from './mapCamera';

const CLUSTER_RADIUS = 36;

// Pins that still overlap at this zoom are at one site, such as a driveway.
const SITE_ZOOM = 16;

/** Indexes `pins`, which are objects with `lat` and `lng`. */
export function createPinIndex(pins) {
  const features = pins.map(pin => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    properties: { pin },
  }));
  return new Supercluster({ radius: CLUSTER_RADIUS, extent: TILE_SIZE, maxZoom: MAX_ZOOM }).load(
    features,
  );
}

/**
 * Returns what `camera` shows of `index` in an area of `size`: pins that stand alone, and
 * `{ id, lat, lng, clusterId, pinCount }` for those that would overlap.
 */
export function listVisiblePins(index, camera, size) {
  const features = index.getClusters(getCameraBounds(camera, size), Math.round(camera.zoom));
  return features.map(
    ({ properties, geometry }) =>
      properties.pin ?? {
        id: `cluster-${properties.cluster_id}`,
        lng: geometry.coordinates[0],
        lat: geometry.coordinates[1],
        clusterId: properties.cluster_id,
        pinCount: properties.point_count,
      },
  );
}

/** Returns a cluster's `pins`, and `splitZoom`, which is null when zooming cannot part them. */
export function expandCluster(index, clusterId) {
  const splitZoom = index.getClusterExpansionZoom(clusterId);
  return {
    pins: index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.pin),
    splitZoom: splitZoom <= SITE_ZOOM ? splitZoom : null,
  };
}
