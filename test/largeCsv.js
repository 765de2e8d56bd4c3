const FIRST_START_AT = Date.UTC(2015, 0, 1);
const INTERVAL_MS = 100 * 60_000;

function formatTime(instant) {
  return new Date(instant).toISOString().slice(0, 19).replace('T', ' ');
}

function buildCsv(header, rowCount, getCells) {
  const lines = Array.from({ length: rowCount }, (_, index) => {
    const startAt = FIRST_START_AT + index * INTERVAL_MS;
    // Ending at the start plus over an hour keeps the order through a clock change.
    return [formatTime(startAt), formatTime(startAt + 70 * 60_000), ...getCells(index)].join(';');
  });
  return [header, ...lines].join('\r\n');
}

/** Returns `rowCount` distinct charges of two vehicles, in evcc's German layout. */
export function buildChargesCsv(rowCount) {
  const header =
    'Startzeit;Endzeit;Ladepunkt;Fahrzeug;Kilometerstand (km);Energie (kWh);Ladestand Start (%);Ladestand Ende (%);Kosten (EUR)';
  return buildCsv(header, rowCount, index => [
    'Einfahrt',
    index % 2 ? 'Born' : 'Twingo',
    1000 + index * 9,
    `${10 + (index % 30)},${index % 97}`,
    index % 40,
    50 + (index % 50),
    `${index % 13},${index % 89}`,
  ]);
}

/** Returns `rowCount` distinct trips in Tessie's layout. */
export function buildTripsCsv(rowCount) {
  const header =
    'Started At (EST);Ended At (EST);Starting Location;Ending Location;Starting Odometer (mi);Ending Odometer (mi);Starting Battery (%);Ending Battery (%)';
  return buildCsv(header, rowCount, index => [
    `"${index % 900} Elm Street, Dover"`,
    `"${index % 700} Harbor Road, Lewes"`,
    `${index * 20}.5`,
    `${index * 20 + 20}.5`,
    50 + (index % 50),
    42 + (index % 50),
  ]);
}
