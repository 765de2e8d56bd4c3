// Regenerates demoRegion/map.osm and map.osm.pbf from the JSON files beside them, with osmium-tool.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { getDemoFilePath, readDemoRecords } from './demoFiles.js';

const MAX_SPEEDS = {
  motorway: '65 mph',
  trunk: '55 mph',
  primary: '50 mph',
  secondary: '35 mph',
  tertiary: '25 mph',
  residential: '20 mph',
};

function formatTags(tags) {
  return Object.entries(tags)
    .map(([key, value]) => `<tag k="${key}" v="${value}"/>`)
    .join('');
}

function getAddressTags(address) {
  const [, houseNumber, street, city] = address.match(/^(\d+) (.+), (.+)$/);
  return { 'addr:housenumber': houseNumber, 'addr:street': street, 'addr:city': city };
}

const nodes = [];
const roadNodeIds = new Map();

function addNode(lat, lng, tags = {}) {
  nodes.push(`<node id="${nodes.length + 1}" lat="${lat}" lon="${lng}">${formatTags(tags)}</node>`);
  return nodes.length;
}

// Roads connect where they have a point in common.
function getRoadNodeId([lat, lng]) {
  const key = `${lat},${lng}`;
  if (!roadNodeIds.has(key)) {
    roadNodeIds.set(key, addNode(lat, lng));
  }
  return roadNodeIds.get(key);
}

const ways = readDemoRecords('roads').map(({ name, highway, points }, index) => {
  const references = points.map(point => `<nd ref="${getRoadNodeId(point)}"/>`).join('');
  const tags = formatTags({ name, highway, maxspeed: MAX_SPEEDS[highway], oneway: 'no' });
  return `<way id="${index + 1}">${references}${tags}</way>`;
});
for (const { lat, lng, address } of ['addresses', 'stations'].flatMap(readDemoRecords)) {
  addNode(lat, lng, getAddressTags(address));
}

const xmlPath = getDemoFilePath('map.osm');
const lines = [
  '<?xml version="1.0" encoding="UTF-8"?>',
  '<osm version="0.6">',
  ...nodes,
  ...ways,
  '</osm>',
];
writeFileSync(xmlPath, `${lines.join('\n')}\n`);
execFileSync('osmium', ['cat', xmlPath, '--overwrite', '--output', `${xmlPath}.pbf`]);
