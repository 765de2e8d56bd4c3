import { hasQuestions } from '../../../src/domain/import/importQuestions';
import { createTestDatabase } from '../../../test/database';
import {
  buildOtherVehicle,
  buildVehicle,
  parseLocalTime,
  VEHICLE_ID,
} from '../../../test/factories';
import { planCsv, surveyCsv } from '../../../test/importCsv';

async function listQuestions(text, settings, vehicles = [buildVehicle()]) {
  return (await surveyCsv(await createTestDatabase({ vehicles }), text, { settings })).questions;
}

async function listRecords(text, answers, settings) {
  const database = await createTestDatabase({ vehicles: [buildVehicle()] });
  return (await planCsv(database, text, { answers, settings })).records;
}

test('a file that says everything raises no question', async () => {
  const text = 'Date,Car,Network,kWh,Cost (EUR),Odometer (km)\n2026-05-03,blue ioniq,Home,4,1,90';

  expect(hasQuestions(await listQuestions(text))).toBe(false);
});

describe('dates', () => {
  test('that read both ways are asked about', async () => {
    expect((await listQuestions('Date,kWh\n03/04/2026,5')).dateColumn.example).toBe('03/04/2026');
  });

  test('follow the answer', async () => {
    const [stop] = await listRecords('Date,kWh\n03/04/2026,5', { dateOrder: 'monthFirst' });

    expect(stop.startAt).toBe(parseLocalTime('2026-03-04T12:00'));
  });

  test('follow the end column where only that one is clear', async () => {
    const [stop] = await listRecords('Start,End,kWh\n04/12/2026 23:00,04/13/2026 01:00,5');

    expect(stop.startAt).toBe(parseLocalTime('2026-04-12T23:00'));
  });

  test('in both orders are asked about', async () => {
    const { dateColumn } = await listQuestions('Date,kWh\n13/04/2026,5\n04/14/2026,5');

    expect(dateColumn.header).toBe('Date');
  });

  test('take their times from separate columns, across midnight', async () => {
    const [stop] = await listRecords('Date,Start time,End time,kWh\n2026-05-03,10:30 PM,6:00 AM,5');

    expect([stop.startAt, stop.endAt]).toEqual(
      ['2026-05-03T22:30', '2026-05-04T06:00'].map(parseLocalTime),
    );
  });
});

describe('26,911 kWh', () => {
  const TEXT = 'Date;kWh\n2026-05-03;26,911';

  test('alone is asked about', async () => {
    expect((await listQuestions(TEXT)).numberColumns).toEqual([
      { name: 'kwh', header: 'kWh', example: '26,911' },
    ]);
  });

  test('follows the answer', async () => {
    expect(await listRecords(TEXT, { decimalSeparators: { kwh: ',' } })).toMatchObject([
      { kwh: 26.911 },
    ]);
  });

  test('follows a later cell of its column', async () => {
    expect(await listRecords(`${TEXT}\n2026-05-04;3,5`)).toMatchObject([
      { kwh: 26.911 },
      { kwh: 3.5 },
    ]);
  });
});

test('an odometer of 18,204 beside decimal commas is asked about', async () => {
  const { numberColumns } = await listQuestions('Date;kWh;km\n2026-05-03;3,5;18,204');

  expect(numberColumns).toMatchObject([{ name: 'odometer' }]);
});

test('a column of fractions holds battery levels', async () => {
  expect(
    await listRecords('Date,kWh,Start %,End %\n2026-05-03,5,0.25,0.8\n2026-05-04,5,0.5,1'),
  ).toMatchObject([
    { startPct: 25, endPct: 80 },
    { startPct: 50, endPct: 100 },
  ]);
});

describe('the currency', () => {
  test.each([
    ['Cost\n2026-05-03,5,2', 'USD', true],
    ['Cost\n2026-05-03,5,$2', 'EUR', true],
    ['Cost\n2026-05-03,5,$2', 'CAD', false],
    ['Cost\n2026-05-03,5,£2\n2026-05-04,5,0', 'USD', false],
    ['Cost,Currency\n2026-05-03,5,$2,AUD', 'EUR', false],
    ['Notes\n2026-05-03,5,none', 'USD', false],
  ])('of %j, in %s settings, is asked for: %s', async (text, currency, expected) => {
    expect((await listQuestions(`Date,kWh,${text}`, { currency })).needsCurrency).toBe(expected);
  });

  test('of each cell wins over the answer', async () => {
    const text = 'Date,kWh,Cost\n2026-05-03,5,€2\n2026-05-04,5,30 kr\n2026-05-05,5,1';
    const stops = await listRecords(text, { currency: 'SEK' });

    expect(stops.map(stop => stop.currency)).toEqual(['EUR', 'SEK', 'SEK']);
  });
});

describe('an odometer without a unit', () => {
  const TEXT = 'Date,kWh,Odometer\n2026-05-03,5,1609.344';

  test('is asked about', async () => {
    expect((await listQuestions(TEXT)).needsUnit).toBe(true);
  });

  test('follows the answer', async () => {
    expect(await listRecords(TEXT, { unit: 'km' })).toMatchObject([{ odometer: 1000 }]);
  });
});

describe('a vehicle', () => {
  test('is found by its VIN', async () => {
    const vehicles = [buildVehicle({ vin: '5YJ3E1EA2KF317000' })];

    expect(
      (await listQuestions('Date,kWh,VIN\n2026-05-03,5,5yj3e1ea2kf317000', {}, vehicles)).vehicles,
    ).toEqual([]);
  });

  test('is asked about when two have its name', async () => {
    const vehicles = [buildVehicle(), buildOtherVehicle({ name: 'Blue Ioniq' })];

    expect(
      (await listQuestions('Date,kWh,Car\n2026-05-03,5,Blue Ioniq', {}, vehicles)).vehicles,
    ).toHaveLength(1);
  });

  test('is asked about when another one in the file has its name', async () => {
    const otherId = buildOtherVehicle().id;
    const lines = [VEHICLE_ID, otherId].map(id => `2026-05-03,5,Blue Ioniq,${id}`);
    const { vehicles } = await listQuestions(['Date,kWh,Vehicle,Vehicle ID', ...lines].join('\n'));

    expect(vehicles).toMatchObject([{ id: otherId }]);
  });

  test('is suggested to be the default one where the file names none', async () => {
    expect(await listRecords('Date,kWh\n2026-05-03,5')).toMatchObject([{ vehicleId: VEHICLE_ID }]);
  });

  test('column with 201 names is refused', async () => {
    const lines = Array.from({ length: 201 }, (_, index) => `2026-05-03,5,Car ${index}`);

    await expect(listQuestions(['Date,kWh,Car', ...lines].join('\n'))).rejects.toMatchObject({
      code: 'TOO_MANY_VEHICLES',
    });
  });
});

describe('a trip', () => {
  const TEXT = 'Date,Start miles,End miles,Start %,End %\n2026-05-03,1000,1150,80,40';

  test('takes the electricity price from Settings', async () => {
    expect(await listRecords(TEXT, {}, { defaultPrice: 0.15 })).toMatchObject([
      { homeEnergyPrice: 0.15, currency: 'USD' },
    ]);
  });

  test('without an end time lasts a minute', async () => {
    expect(await listRecords(TEXT)).toMatchObject([{ endAt: parseLocalTime('2026-05-03T12:01') }]);
  });
});
