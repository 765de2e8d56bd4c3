import { fitCamera, getCameraBounds, getMetersPerPoint } from '../../src/domain/mapCamera';

const SIZE = { width: 256, height: 256, maxZoom: 15 };

function fitLongitudes(...longitudes) {
  return fitCamera(
    longitudes.map(lng => ({ lat: 0, lng })),
    SIZE,
  );
}

test('a quarter of the equator fills one tile at zoom 2', () => {
  expect(fitLongitudes(10, 100)).toEqual({
    lat: expect.closeTo(0),
    lng: expect.closeTo(55),
    zoom: expect.closeTo(2),
  });
});

test('positions on both sides of the antimeridian are fitted the short way', () => {
  expect(fitLongitudes(170, -145)).toMatchObject({
    lng: expect.closeTo(-167.5),
    zoom: expect.closeTo(3),
  });
});

test('a north-south span is centered in the projection, not in degrees', () => {
  const positions = [0, 66.5133].map(lat => ({ lat, lng: 5 }));

  expect(fitCamera(positions, SIZE)).toMatchObject({
    lat: expect.closeTo(40.98),
    zoom: expect.closeTo(2),
  });
});

test('a single position is shown at maxZoom', () => {
  expect(fitCamera([{ lat: 45.5, lng: -122.7 }], SIZE)).toEqual({
    lat: expect.closeTo(45.5),
    lng: expect.closeTo(-122.7),
    zoom: 15,
  });
});

test('one tile at zoom 1 spans half the world', () => {
  expect(getCameraBounds({ lat: 0, lng: 0, zoom: 1 }, SIZE)).toEqual(
    [-90, -66.51, 90, 66.51].map(degrees => expect.closeTo(degrees)),
  );
});

test('a point covers 76.4 m at zoom 10 and 60° north', () => {
  expect(getMetersPerPoint({ lat: 60, zoom: 10 })).toBeCloseTo(76.44);
});
