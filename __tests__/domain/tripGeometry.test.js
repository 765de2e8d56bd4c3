import { buildTripGeometry } from '../../src/domain/tripGeometry';
import { buildStop, buildTrip } from '../../test/factories';

function buildDrive(startLat, endLat, stops = []) {
  return { ...buildTrip({ startLat, startLng: 0, endLat, endLng: 0 }), stops };
}

function listLegLatitudes(records) {
  return buildTripGeometry(records).legs.map(leg => leg.points.map(point => point.lat));
}

test('legs run from the start through the stops to the end', () => {
  const trips = [buildDrive(0, 2, [buildStop({ lat: 1, lng: 0 })])];

  expect(listLegLatitudes({ trips })).toEqual([
    [0, 1],
    [1, 2],
  ]);
});

test('a stop without a position is passed over', () => {
  expect(listLegLatitudes({ trips: [buildDrive(0, 2, [buildStop()])] })).toEqual([[0, 2]]);
});

test('the way there and the way back share one leg', () => {
  expect(listLegLatitudes({ trips: [buildDrive(1, 2), buildDrive(2, 1.0001)] })).toHaveLength(1);
});

test('a round trip without stops has no leg', () => {
  expect(listLegLatitudes({ trips: [buildDrive(1, 1)] })).toEqual([]);
});

test('a stop on no trip is a site without a leg', () => {
  const separateStops = [buildStop({ lat: 1, lng: 0 }), buildStop()];

  expect(buildTripGeometry({ trips: [], separateStops })).toMatchObject({
    sites: [{ kind: 'stop', lat: 1 }],
    legs: [],
  });
});
