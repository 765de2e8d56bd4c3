import { createSelector } from '@reduxjs/toolkit';

import { OTHER_NETWORK } from '../config/builtInNetworks';
import { useListNetworksQuery } from '../store/networkEndpoints';

const selectNetworkViews = createSelector([result => result.data], allNetworks => {
  const networksById = new Map(allNetworks.map(network => [network.id, network]));
  const networks = allNetworks.filter(network => network.deletedAt === null);

  // Finds deleted networks too, because old stops keep their names.
  function getNetwork(id) {
    return networksById.get(id) ?? { ...OTHER_NETWORK, id };
  }

  /** Returns the live networks, plus the one with `id` if it is not among them. */
  function listNetworksWith(id) {
    return !id || networks.some(network => network.id === id)
      ? networks
      : [...networks, getNetwork(id)];
  }

  return { networks, getNetwork, listNetworksWith };
});

/** StartupGate loads the networks before any screen renders, so there is no loading state. */
export default function useNetworks() {
  return selectNetworkViews(useListNetworksQuery());
}
