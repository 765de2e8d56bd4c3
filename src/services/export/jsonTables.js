import { formatInstant } from './cellValues';
import { listStopTables, listTripTables } from './exportTables';
import { calculateStopMetrics } from '../../domain/stopMetrics';

const OMITTED_FIELDS = { updatedAt: undefined, deletedAt: undefined };

function serializeTimes({ startAt, endAt }) {
  return { startAt: formatInstant(startAt), endAt: endAt === null ? null : formatInstant(endAt) };
}

function serializeVehicle({ id, name, make, model, year, vin, batteryKwh, archived }) {
  return { id, name, make, model, year, vin, batteryKwh, archived };
}

function serializeTrip(trip) {
  return { ...trip, ...serializeTimes(trip), ...OMITTED_FIELDS };
}

function serializeStop({ liveTripId, ...stop }) {
  const metrics = calculateStopMetrics(stop);
  return { ...stop, tripId: liveTripId, ...serializeTimes(stop), ...metrics, ...OMITTED_FIELDS };
}

/** Returns the arrays of a JSON export, which has stored field names and stored units. */
export async function listJsonTables(context) {
  const { vehicleIds } = context.filter;
  const vehicles = context.vehicles.filter(vehicle => vehicleIds?.includes(vehicle.id) ?? true);
  const [tripTable] = await listTripTables(context);
  const [stopTable] = await listStopTables(context);
  return [
    {
      key: 'vehicles',
      rowCount: vehicles.length,
      readPage: async () => ({ records: vehicles, nextCursor: null }),
      serializeRecord: serializeVehicle,
    },
    { ...tripTable, key: 'trips', serializeRecord: serializeTrip },
    { ...stopTable, key: 'chargingStops', serializeRecord: serializeStop },
  ];
}
