import { findNetworkByName } from './networkSchema';
import { OTHER_NETWORK } from '../config/builtInNetworks';

// A site is the part of a stop that says where it took place.
export const EMPTY_SITE = {
  networkId: OTHER_NETWORK.id,
  stationName: null,
  externalStationId: null,
  savedLocationId: null,
  lat: null,
  lng: null,
  address: null,
};

/** Returns the network of the station's operator, or undefined. */
export function findOperatorNetwork(networks, { operatorId, operatorName }) {
  return (
    networks.find(network => operatorId !== null && network.externalOperatorId === operatorId) ??
    findNetworkByName(networks, operatorName)
  );
}

export function createStationSite(station, networks) {
  const { id: externalStationId, name: stationName, lat, lng, address } = station;
  const network = findOperatorNetwork(networks, station) ?? OTHER_NETWORK;
  return {
    ...EMPTY_SITE,
    networkId: network.id,
    stationName,
    externalStationId,
    lat,
    lng,
    address,
  };
}

export function createSavedLocationSite({ id, name, networkId, lat, lng, address }) {
  return {
    ...EMPTY_SITE,
    networkId,
    stationName: name,
    savedLocationId: id,
    lat,
    lng,
    address: address ?? name,
  };
}

/** Whether the person has yet to say that the stop took place elsewhere than on `networkId`. */
export function isSiteUndecided(stop, networkId) {
  return stop.stationName === null && [OTHER_NETWORK.id, networkId].includes(stop.networkId);
}

/** Another network means that the stop is not at `savedLocation`, so what that filled in goes. */
export function getChangesOnLeaving(stop, savedLocation) {
  const site = createSavedLocationSite(savedLocation);
  return {
    savedLocationId: null,
    ...(stop.stationName === site.stationName && { stationName: null }),
    ...([site.address, site.stationName].includes(stop.address) && {
      lat: null,
      lng: null,
      address: null,
    }),
  };
}
