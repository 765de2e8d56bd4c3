import { object } from 'yup';

import { defineText } from './fieldRules';

export function findNetworkByName(networks, name) {
  return networks.find(network => network.name.toLowerCase() === name?.toLowerCase());
}

export function createNetworkSchema(otherNetworks) {
  return object({
    name: defineText()
      .required('Enter the network’s name.')
      .test(
        'unique',
        'There is already a network with this name.',
        name => !findNetworkByName(otherNetworks, name),
      ),
  });
}
