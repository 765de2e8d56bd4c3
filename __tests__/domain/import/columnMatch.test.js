import {
  assignColumn,
  listMissingFields,
  matchColumns,
} from '../../../src/domain/import/columnMatch';

function matchHeaders(samplesByHeader) {
  return matchColumns(
    Object.entries(samplesByHeader).map(([header, sample]) => ({ header, samples: [sample] })),
  );
}

test.each(['Price/kWh', 'Price (€/kWh)', 'Price (per kWh)', 'Price kWh'])(
  '%s is not the cost',
  header => {
    expect(matchHeaders({ [header]: '0.30' }).indexes).toEqual({});
  },
);

test.each(['Energy (kWh)', 'ENERGY', 'energy_kwh', 'Energy [K Wh]', 'Energie （kWh）'])(
  '%s is the energy',
  header => {
    expect(matchHeaders({ [header]: '30' }).indexes).toEqual({ kwh: 0 });
  },
);

test('a start time that holds no date is a time of day', () => {
  expect(matchHeaders({ 'Start time': '8:15', Date: '2026-05-01' }).indexes).toEqual({
    startClock: 0,
    startAt: 1,
  });
});

test('another app’s row number is not an id', () => {
  expect(matchHeaders({ ID: '17' }).indexes).toEqual({});
});

test('a purpose in free text is the trip’s title', () => {
  expect(matchHeaders({ Purpose: 'Client visit', To: 'Dover' })).toEqual({
    kind: 'trips',
    indexes: { title: 0, endAddress: 1 },
  });
});

test('a description is a note unless the file has invoices', () => {
  expect(matchHeaders({ Description: 'Rainy' }).indexes).toEqual({ notes: 0 });
});

test('assigning a column takes the field from its old column', () => {
  const match = { kind: 'chargingStops', indexes: { kwh: 0, cost: 1 } };

  expect(assignColumn(match, 1, 'kwh').indexes).toEqual({ kwh: 1 });
});

test('trips need their odometers and battery levels', () => {
  expect(listMissingFields({ kind: 'trips', indexes: { startAt: 0, startOdometer: 1 } })).toEqual([
    'endOdometer',
    'startPct',
    'endPct',
  ]);
});
