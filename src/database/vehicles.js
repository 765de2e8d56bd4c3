import {
  buildInsertStatements,
  buildUpdateStatements,
  createRecord,
  queryRecords,
  updateRecord,
} from './records';
import { TABLES } from './tables';
import AppError from '../domain/AppError';
import { findDefaultVehicleId } from '../domain/defaultVehicle';

// Null for a vehicle with no trip and no stop.
const LAST_USED_AT = `(
  SELECT MAX(startAt) FROM (
    SELECT MAX(startAt) AS startAt FROM Trip WHERE vehicleId = Vehicle.id AND deletedAt IS NULL
    UNION ALL
    SELECT MAX(startAt) FROM ChargingStop WHERE vehicleId = Vehicle.id AND deletedAt IS NULL
  )
)`;

/**
 * Returns the vehicles by name, with `lastUsedAt` and exactly one default among the active ones.
 * A deleted vehicle that gained records through sync is listed as archived.
 */
export async function listVehicles(database) {
  const vehicles = await queryRecords(
    database,
    TABLES.vehicles,
    `SELECT *, ${LAST_USED_AT} AS lastUsedAt FROM Vehicle ORDER BY name COLLATE NOCASE, id`,
  );
  const defaultVehicleId = findDefaultVehicleId(vehicles);
  return vehicles
    .filter(vehicle => vehicle.deletedAt === null || vehicle.lastUsedAt !== null)
    .map(vehicle => ({
      ...vehicle,
      archived: vehicle.archived || vehicle.deletedAt !== null,
      isDefault: vehicle.id === defaultVehicleId,
    }));
}

function buildDefaultStatement(defaultVehicleId) {
  return {
    sql: 'UPDATE Vehicle SET isDefault = (id IS ?) WHERE isDefault <> (id IS ?)',
    parameters: [defaultVehicleId, defaultVehicleId],
  };
}

/** Writes `changes` and, in the same batch, flags the vehicle that is the default afterwards. */
async function changeAvailability(database, vehicles, id, changes) {
  const changedVehicles = vehicles.map(vehicle =>
    vehicle.id === id ? { ...vehicle, ...changes } : vehicle,
  );
  await database.executeBatch([
    ...buildUpdateStatements(TABLES.vehicles, id, changes),
    buildDefaultStatement(findDefaultVehicleId(changedVehicles)),
  ]);
}

export async function createVehicle(database, values) {
  const vehicle = createRecord(TABLES.vehicles, { ...values, createdAt: Date.now() });
  const defaultVehicleId = findDefaultVehicleId(await listVehicles(database)) ?? vehicle.id;
  await database.executeBatch([
    ...buildInsertStatements(TABLES.vehicles, [vehicle]),
    buildDefaultStatement(defaultVehicleId),
  ]);
  return vehicle.id;
}

export function updateVehicle(database, changes) {
  return updateRecord(database, TABLES.vehicles, changes);
}

export function setDefaultVehicle(database, id) {
  return database.executeBatch([buildDefaultStatement(id)]);
}

export async function setVehicleArchived(database, { id, archived }) {
  const vehicles = await listVehicles(database);
  await changeAvailability(database, vehicles, id, { archived, deletedAt: null });
}

export async function deleteVehicle(database, id) {
  const vehicles = await listVehicles(database);
  if (vehicles.some(vehicle => vehicle.id === id && vehicle.lastUsedAt !== null)) {
    throw new AppError('VEHICLE_HAS_RECORDS', `Vehicle ${id} has trips or charging stops`);
  }
  await changeAvailability(database, vehicles, id, { deletedAt: Date.now() });
}
