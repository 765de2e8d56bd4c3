import { createPinIndex, expandCluster, listVisiblePins } from '../../src/domain/pinClusters';

const SIZE = { width: 400, height: 600 };
const HOME = { id: 'home', lat: 45.5152, lng: -122.6784 };
const DRIVEWAY = { id: 'driveway', lat: 45.5153, lng: -122.6784 };
const WORK = { id: 'work', lat: 45.4932, lng: -122.8102 };

function listPinsAt(zoom, index) {
  return listVisiblePins(index, { lat: 45.5, lng: -122.74, zoom }, SIZE);
}

test('pins that would overlap become one cluster', () => {
  expect(listPinsAt(5, createPinIndex([HOME, WORK]))).toMatchObject([{ pinCount: 2 }]);
});

test('pins with room between them stand alone', () => {
  expect(listPinsAt(11, createPinIndex([HOME, WORK]))).toEqual([HOME, WORK]);
});

test('pins outside the view are left out', () => {
  expect(listPinsAt(11, createPinIndex([HOME, { id: 'paris', lat: 48.9, lng: 2.4 }]))).toEqual([
    HOME,
  ]);
});

test('a cluster parts at its splitZoom', () => {
  const index = createPinIndex([HOME, WORK]);
  const { splitZoom } = expandCluster(index, listPinsAt(5, index)[0].clusterId);

  expect([splitZoom - 1, splitZoom].map(zoom => listPinsAt(zoom, index).length)).toEqual([1, 2]);
});

test('pins 11 m apart are one site, which has no splitZoom', () => {
  const index = createPinIndex([HOME, DRIVEWAY]);

  expect(expandCluster(index, listPinsAt(5, index)[0].clusterId)).toEqual({
    pins: [HOME, DRIVEWAY],
    splitZoom: null,
  });
});
