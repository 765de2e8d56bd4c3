import { Buffer } from 'buffer';

import { readImportFile } from '../../../src/services/import/readImportFile';
import { createTestDatabase } from '../../../test/database';
import { parseLocalTime } from '../../../test/factories';
import { planCsv, readCsv } from '../../../test/importCsv';
import { buildChargesCsv } from '../../../test/largeCsv';

const CLEAN_TEXT =
  'Date,Station,kWh,Cost,Odometer (mi)\n2026-05-03,Mill,41.5,6.25,12040\n2026-05-19,Total,27,13.5,12310\n';

describe('a file gives the same stops', () => {
  test.each(
    Object.entries({
      'as it is': CLEAN_TEXT,
      'with semicolons and decimal commas': CLEAN_TEXT.replaceAll(',', ';').replaceAll('.', ','),
      'with tabs': CLEAN_TEXT.replaceAll(',', '\t'),
      'with CRLF': CLEAN_TEXT.replaceAll('\n', '\r\n'),
      'with mixed line ends': CLEAN_TEXT.replace('\n', '\r\n').replace('12040\n', '12040\r'),
      'with a byte order mark': `\uFEFF${CLEAN_TEXT}`,
      'with padding and capitals': CLEAN_TEXT.replace('Date', ' DATE').replaceAll(',', ' , '),
      'with a title': `My log; 2026, by month\n\n${CLEAN_TEXT}`,
      'with a separator line': `sep=,\n${CLEAN_TEXT}`,
      'with empty rows': CLEAN_TEXT.replaceAll('\n', '\n,,,,\n\n'),
      'with a row of units': CLEAN_TEXT.replace('\n', '\n,,kWh,$,mi\n'),
      'with totals': `${CLEAN_TEXT}Total,,68.5,19.75,44350\n`,
      'with grouping': CLEAN_TEXT.replace('12040', '"12,040"').replace('12310', '"12,310"'),
      'with signs and units': CLEAN_TEXT.replace('41.5,6.25,12040', '41.5 kWh,$6.25,12040 mi'),
      'with month-first dates': CLEAN_TEXT.replace(/2026-05-(\d+)/g, '5/$1/2026'),
      'with day-first dates': CLEAN_TEXT.replace(/2026-05-(\d+)/g, '$1/05/26'),
      'with month names': CLEAN_TEXT.replace(/2026-05-(\d+)/g, '"May $1, 2026"'),
    }),
  )('%s', async (_, text) => {
    expect(await planCsv(await createTestDatabase(), text)).toMatchObject({
      records: [
        {
          startAt: parseLocalTime('2026-05-03T12:00'),
          stationName: 'Mill',
          kwh: 41.5,
          cost: 6.25,
          odometer: 12040,
        },
        {
          startAt: parseLocalTime('2026-05-19T12:00'),
          stationName: 'Total',
          kwh: 27,
          cost: 13.5,
          odometer: 12310,
        },
      ],
      problems: [],
    });
  });
});

test('line numbers count the title and the lines of a quoted cell', async () => {
  const { rows } = await readCsv('Log\n\nDate,Notes,kWh\n2026-05-03,"a\nb",1\n2026-05-04,c,2');

  expect(rows.map(row => row.lineNumber)).toEqual([4, 6]);
});

test('no row is lost between the chunks of a long file', async () => {
  const { rows } = await readCsv(buildChargesCsv(3000).replaceAll('Einfahrt', '"Ein;\n""fahrt"""'));

  expect([rows.length, rows.at(-1).lineNumber, new Set(rows.map(row => row.cells[2]))]).toEqual([
    3000,
    6000,
    new Set(['Ein;\n"fahrt"']),
  ]);
});

describe('refuses', () => {
  test.each([
    ['a workbook', 'log.xlsx', CLEAN_TEXT, 'FILE_IS_WORKBOOK'],
    ['a picture', 'log.png', CLEAN_TEXT, 'FILE_NOT_CSV'],
    ['JSON under another name', 'log.csv', '{"trips": [1, 2]}', 'FILE_NOT_CSV'],
    ['Windows-1252', 'log.csv', Buffer.from('Date,Ort\n2026-05-03,Süd', 'latin1'), 'FILE_NOT_UTF8'],
    ['UTF-16', 'log.csv', Buffer.from(`\uFEFF${CLEAN_TEXT}`, 'utf16le'), 'FILE_NOT_UTF8'],
    ['an empty file', 'log.csv', '', 'FILE_HAS_NO_ROWS'],
    ['a header alone', 'log.csv', 'Date,kWh\n', 'FILE_HAS_NO_ROWS'],
    [
      'rows without a header',
      'log.csv',
      '2026-05-03,Mill,41.5\n2026-05-04,Mill,2',
      'FILE_HAS_NO_HEADER',
    ],
    ['prose', 'log.txt', 'Charged 3 times\nin May', 'FILE_HAS_NO_HEADER'],
    ['200,001 rows', 'log.csv', `Date,kWh\n${'1,2\n'.repeat(200_001)}`, 'TOO_MANY_ROWS'],
  ])('%s', async (_, name, contents, code) => {
    await expect(readCsv(contents, { name })).rejects.toMatchObject({ code });
  });

  test('a stray quote, by its line', async () => {
    await expect(readCsv(CLEAN_TEXT.replace('Mill', '"Mill'))).rejects.toMatchObject({
      code: 'UNBALANCED_QUOTE',
      details: { lineNumber: 2 },
    });
  });

  test('a file over 30 MB without reading it', async () => {
    await expect(readImportFile({ name: 'log.csv', size: 30_000_001 })).rejects.toMatchObject({
      code: 'FILE_TOO_LARGE',
    });
  });
});
