import { createLargeRecords } from '../../../dev/demoData';
import { getStopPage } from '../../../src/database/chargingStops';
import { getTripPage } from '../../../src/database/trips';
import { sumBy } from '../../../src/domain/arithmetic';
import { getMonthPeriod } from '../../../src/domain/periods';
import { createTestDatabase } from '../../../test/database';
import { exportCsvRows } from '../../../test/exports';
import { parseLocalTime } from '../../../test/factories';
import { exportWorkbook, readSheetRows } from '../../../test/workbook';

const records = createLargeRecords({ tripCount: 200, now: parseLocalTime('2024-06-02T12:00') });
const filter = getMonthPeriod(parseLocalTime('2024-05-10T12:00'));

test.each([
  ['trip cost', getTripPage, 'tripsCsv', 'Trips', 'Trip cost', 'Trip cost (USD)'],
  ['charging spend', getStopPage, 'stopsCsv', 'Charging stops', 'Cost', 'Charging spend (USD)'],
])(
  'a month’s %s is the same to the cent in the list, the CSV and the workbook',
  async (_, getPage, csvKind, sheetName, header, summaryHeader) => {
    const database = await createTestDatabase(records);
    const { monthTotals } = await getPage(database, { filter, currency: 'USD' });
    const [{ amount: listAmount }] = monthTotals[filter.from].costs;
    const sumRows = rows => sumBy(rows, row => Number(row[header] ?? 0));

    const csvRows = await exportCsvRows(database, csvKind, { filter });
    const workbook = await exportWorkbook(database, 'workbook', { filter });

    expect(listAmount).toBeGreaterThan(100);
    expect(sumRows(csvRows)).toBeCloseTo(listAmount, 4);
    expect(sumRows(readSheetRows(workbook, sheetName))).toBeCloseTo(listAmount, 4);
    expect(readSheetRows(workbook, 'Summary').at(-1)[summaryHeader]).toBeCloseTo(listAmount, 4);
  },
);
