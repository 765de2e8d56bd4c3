import { HOME_NETWORK, OTHER_NETWORK, WORK_NETWORK } from '../../config/builtInNetworks';
import IconTile from '../common/IconTile';

const ICON_TILES = {
  [HOME_NETWORK.id]: { icon: 'home-lightning-bolt-outline', tone: 'success' },
  [WORK_NETWORK.id]: { icon: 'office-building-outline', tone: 'success' },
  [OTHER_NETWORK.id]: { icon: 'ev-station' },
};

/** Returns the initials of two words, as in "ChargePoint", or else the first two characters. */
function getMonogram(name) {
  const words = name
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .trim()
    .split(/[\s-]+/);
  const characters = words.length > 1 ? words.map(word => [...word][0]) : [...name];
  return characters.slice(0, 2).join('').toUpperCase();
}

export default function NetworkTile({ networkId, name, size }) {
  return <IconTile size={size} {...(ICON_TILES[networkId] ?? { monogram: getMonogram(name) })} />;
}
