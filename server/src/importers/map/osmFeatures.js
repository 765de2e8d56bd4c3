import { toPointLiteral } from '../../utils/geo.js';
import {
  findHouseNumbers,
  joinHouseNumberLetters,
  toNormalizedText,
  toSearchText,
} from '../../utils/searchText.js';
import { cleanLabel } from '../../utils/text.js';
import { readOsmBlocks } from './readOsmBlocks.js';

const TAGS = [
  'addr:housenumber',
  'addr:street',
  'addr:place',
  'addr:city',
  'highway',
  'name',
  'ref',
];
const DRIVABLE_HIGHWAY_PATTERN =
  /^((motorway|trunk|primary|secondary|tertiary)(_link)?|unclassified|residential|living_street|service|road)$/;
const NODE_FILTER_SIZE = 2 ** 28;

/**
 * A set of node ids in constant memory; a Set cannot hold a country's worth. Ids that collide are
 * false positives, which only stage a node that no feature joins.
 */
export function createNodeFilter() {
  const flags = new Uint8Array(NODE_FILTER_SIZE);
  return {
    add(id) {
      flags[Math.abs(id) % NODE_FILTER_SIZE] = 1;
    },
    has(id) {
      return flags[Math.abs(id) % NODE_FILTER_SIZE] === 1;
    },
  };
}

function toFeature(kind, street, element) {
  return {
    kind,
    street,
    name_text: toNormalizedText(street),
    search_text: toSearchText(street),
    node_ids: element.refs ?? [element.id],
  };
}

function toAddress(element, report) {
  const { tags } = element;
  const houseNumber = cleanLabel(tags['addr:housenumber']);
  if (!houseNumber) {
    return null;
  }
  const street = cleanLabel(tags['addr:street'] ?? tags['addr:place']);
  if (!street || element.type === 'relation') {
    report.recordSkip(street ? 'address on a relation' : 'house number without a street');
    return null;
  }
  const city = cleanLabel(tags['addr:city']);
  return {
    ...toFeature('address', street, element),
    house_number: houseNumber,
    house_numbers: findHouseNumbers(joinHouseNumberLetters(houseNumber)),
    city,
    city_text: city && toSearchText(city),
  };
}

function toStreet(element) {
  const { highway, name, ref } = element.tags;
  const street = cleanLabel(name ?? ref);
  const isStreet = element.type === 'way' && street && DRIVABLE_HIGHWAY_PATTERN.test(highway);
  return isStreet ? toFeature('street', street, element) : null;
}

/** First pass: yields addresses and streets, and adds the nodes that they use to `nodeFilter`. */
export async function* readFeatures(filePath, nodeFilter, report) {
  let id = 0;
  for await (const block of readOsmBlocks(filePath, { node: TAGS, way: TAGS, relation: TAGS })) {
    const features = block
      .filter(element => element.tags)
      .map(element => toStreet(element) ?? toAddress(element, report))
      .filter(Boolean);
    for (const feature of features) {
      feature.node_ids.forEach(nodeFilter.add);
      yield { id: id++, ...feature };
    }
  }
}

/** Second pass: a PBF file lists nodes before the ways that reveal which of them are needed. */
export async function* readNodes(filePath, nodeFilter) {
  for await (const block of readOsmBlocks(filePath, false)) {
    yield* block
      .filter(element => element.type === 'node' && nodeFilter.has(element.id))
      .map(({ id, lat, lon }) => ({ id, location: toPointLiteral({ lat, lng: lon }) }));
  }
}
