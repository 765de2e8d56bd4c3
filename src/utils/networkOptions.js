import { HOME_NETWORK, OTHER_NETWORK, WORK_NETWORK } from '../config/builtInNetworks';

function getSortRank({ id, builtIn }) {
  const ranks = { [HOME_NETWORK.id]: 0, [WORK_NETWORK.id]: 1, [OTHER_NETWORK.id]: 4 };
  return ranks[id] ?? (builtIn ? 3 : 2);
}

/** Orders networks that are sorted by name as Home, Work, custom, public and Other. */
export function sortNetworks(networks) {
  return [...networks].sort((first, second) => getSortRank(first) - getSortRank(second));
}

/** Returns the options of a picker or an OptionSheet. */
export function getNetworkOptions(networks) {
  return sortNetworks(networks).map(network => ({ value: network.id, label: network.name }));
}
