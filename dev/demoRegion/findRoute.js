import { sortByDistance, STATIONS } from './places';
import roads from '../../server/dev/demoRegion/roads.json';
import { calculateDistanceKm } from '../../src/domain/geography';

const SPEEDS_KMH = { motorway: 100, trunk: 80, primary: 70 };
const STREET_SPEED_KMH = 40;
const MAX_DISTANCE_FROM_ROAD_KM = 15;
const MAX_DETOUR_KM = 5;

/** Returns the graph's nodes. Roads meet where they share a point. */
function buildRoadGraph() {
  const nodesByKey = new Map();

  function getNode([lat, lng]) {
    const key = `${lat},${lng}`;
    if (!nodesByKey.has(key)) {
      nodesByKey.set(key, { key, lat, lng, edges: [] });
    }
    return nodesByKey.get(key);
  }

  for (const { highway, points } of roads) {
    const speedKmh = SPEEDS_KMH[highway] ?? STREET_SPEED_KMH;
    for (let index = 1; index < points.length; index++) {
      const from = getNode(points[index - 1]);
      const to = getNode(points[index]);
      const minutes = (calculateDistanceKm(from, to) / speedKmh) * 60;
      from.edges.push({ node: to, minutes });
      to.edges.push({ node: from, minutes });
    }
  }
  return [...nodesByKey.values()];
}

const NODES = buildRoadGraph();

function findNearestNode(position) {
  const [{ key, distanceKm }] = sortByDistance(NODES, position);
  return distanceKm <= MAX_DISTANCE_FROM_ROAD_KM ? NODES.find(node => node.key === key) : null;
}

/** Dijkstra's algorithm, on a connected graph. */
function findFastestPath(startNode, endNode) {
  const visitedNodes = new Set();
  const queue = [{ path: [startNode], minutes: 0 }];
  while (queue[0].path.at(-1) !== endNode) {
    const { path, minutes } = queue.shift();
    const node = path.at(-1);
    if (!visitedNodes.has(node)) {
      visitedNodes.add(node);
      for (const edge of node.edges) {
        queue.push({ path: [...path, edge.node], minutes: minutes + edge.minutes });
      }
      queue.sort((first, second) => first.minutes - second.minutes);
    }
  }
  return queue[0];
}

function addDistancesAlongRoute(positions) {
  let distanceAlongRouteKm = 0;
  return positions.map(({ lat, lng }, index) => {
    distanceAlongRouteKm += calculateDistanceKm(positions[Math.max(index - 1, 0)], { lat, lng });
    return { lat, lng, distanceAlongRouteKm };
  });
}

function listStationsAlongRoute(points) {
  return STATIONS.map(station => {
    const [{ distanceKm, distanceAlongRouteKm }] = sortByDistance(points, station);
    return { ...station, distanceAlongRouteKm, detourKm: distanceKm };
  })
    .filter(station => station.detourKm <= MAX_DETOUR_KM)
    .sort((first, second) => first.distanceAlongRouteKm - second.distanceAlongRouteKm);
}

/** Returns `{ distanceKm, durationMinutes, points, stations }`, or null outside the demo region. */
export function findRoute(origin, destination) {
  const startNode = findNearestNode(origin);
  const endNode = findNearestNode(destination);
  if (!startNode || !endNode) {
    return null;
  }
  const { path, minutes } = findFastestPath(startNode, endNode);
  const points = addDistancesAlongRoute([origin, ...path, destination]);
  return {
    distanceKm: points.at(-1).distanceAlongRouteKm,
    durationMinutes: minutes,
    points,
    stations: listStationsAlongRoute(points),
  };
}
