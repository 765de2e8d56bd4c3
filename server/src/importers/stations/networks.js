import { readFileSync } from 'node:fs';

const networks = JSON.parse(readFileSync(new URL('../../../data/networks.json', import.meta.url)));

const networksByOperatorId = new Map(
  networks.flatMap(network =>
    [network.operatorId, ...network.otherOperatorIds].map(id => [id, network]),
  ),
);
const networksByAfdcName = new Map(
  networks.flatMap(network => network.afdcNames.map(name => [name, network])),
);

export function findNetworkByOperatorId(operatorId) {
  return networksByOperatorId.get(operatorId);
}

export function findNetworkByAfdcName(name) {
  return networksByAfdcName.get(name);
}
