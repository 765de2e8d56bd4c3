import { OTHER_NETWORK, WORK_NETWORK } from '../../src/config/builtInNetworks';
import { addStation, createTripStopDraft, getTimesForDuration } from '../../src/domain/stopDrafts';
import {
  buildActiveTrip,
  buildNetwork,
  buildSavedLocation,
  buildStop,
  buildTrip,
  parseLocalTime,
} from '../../test/factories';
import { buildStation } from '../../test/stationFactories';

const NOW = parseLocalTime('2024-06-01T12:00');

describe('the start of a stop added from a trip', () => {
  test('is now on an active trip', () => {
    expect(createTripStopDraft({ ...buildActiveTrip(), stops: [] }, NOW).startAt).toBe(NOW);
  });

  test('is the middle of a completed trip', () => {
    const draft = createTripStopDraft({ ...buildTrip(), stops: [] }, NOW);

    expect(draft.startAt).toBe(parseLocalTime('2024-05-10T09:30'));
  });

  test('follows a completed trip’s last stop', () => {
    const stops = [buildStop({ endAt: parseLocalTime('2024-05-10T10:00') })];

    expect(createTripStopDraft({ ...buildTrip(), stops }, NOW).startAt).toBe(
      parseLocalTime('2024-05-10T10:30'),
    );
  });
});

describe('a duration of 30 minutes', () => {
  const startAt = parseLocalTime('2024-05-10T09:00');

  test('ends a new stop now', () => {
    expect(getTimesForDuration({ startAt, isStartAutomatic: true }, 1_800_000, NOW)).toEqual({
      startAt: parseLocalTime('2024-06-01T11:30'),
      endAt: NOW,
    });
  });

  test('keeps a known start', () => {
    expect(getTimesForDuration({ startAt, isStartAutomatic: false }, 1_800_000, NOW)).toEqual({
      startAt,
      endAt: parseLocalTime('2024-05-10T09:30'),
    });
  });
});

describe('addStation', () => {
  const renamedNetwork = buildNetwork({ name: 'My name for it', externalOperatorId: 900 });
  const depotNetwork = buildNetwork({ name: 'Depot Charger' });
  const context = { networks: [depotNetwork, renamedNetwork], savedLocations: [] };

  test('copies the station’s name, id, position and address', () => {
    expect(addStation({}, buildStation({ id: 'st_42' }), context)).toMatchObject({
      stationName: 'Old Town Plaza',
      externalStationId: 'st_42',
      lat: 45.5236,
      lng: -122.6718,
      address: '546 Millrace Road, Portland',
    });
  });

  test.each([
    ['by operator id', { operatorId: 900, operatorName: 'Volt Co-op' }, renamedNetwork],
    ['by name', { operatorId: null, operatorName: 'depot charger' }, depotNetwork],
    ['as Other without an operator', { operatorId: null, operatorName: null }, OTHER_NETWORK],
  ])('finds the network %s', (_, operator, expectedNetwork) => {
    expect(addStation({}, buildStation(operator), context).networkId).toBe(expectedNetwork.id);
  });

  test('links a saved location at the station', () => {
    const location = buildSavedLocation({
      lat: 45.524,
      lng: -122.6718,
      networkId: WORK_NETWORK.id,
    });

    expect(
      addStation({}, buildStation(), { ...context, savedLocations: [location] }),
    ).toMatchObject({
      savedLocationId: location.id,
      networkId: WORK_NETWORK.id,
    });
  });
});
