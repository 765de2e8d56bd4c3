/**
 * Writes one object with the properties of `header` and an array for each of `tables`, under its
 * `key`. Each record is `table.serializeRecord(record, recordNumber)`, on a line of its own.
 */
export async function writeJson(file, { header, tables, readPages }) {
  await file.appendText(JSON.stringify(header).slice(0, -'}'.length));
  for (const table of tables) {
    let recordCount = 0;
    await file.appendText(`,\n"${table.key}":[`);
    await readPages(table, records => {
      const lines = records.map(record => {
        recordCount += 1;
        const json = JSON.stringify(table.serializeRecord(record, recordCount));
        return `${recordCount > 1 ? ',' : ''}\n${json}`;
      });
      return file.appendText(lines.join(''));
    });
    await file.appendText('\n]');
  }
  await file.appendText('}\n');
}
