import { createRecord } from '../../database/records';
import { TABLES } from '../../database/tables';
import { findReferencedNetwork, findReferencedVehicle } from '../../domain/import/references';
import { getVehicleName } from '../../domain/vehicleSchema';

// A new vehicle or network keeps the id that the file gives it, so that the next file finds it.

/** Returns a Map from each vehicle key of the file to a stored vehicle or a new one. */
export function resolveVehicles({ survey, questions, context }, answers) {
  function resolveVehicle(reference) {
    const choice = answers.vehicles[questions.vehicles.indexOf(reference)];
    if (!choice) {
      return findReferencedVehicle(reference, context.vehicles);
    }
    if (choice.vehicleId) {
      return context.vehicles.find(vehicle => vehicle.id === choice.vehicleId);
    }
    return createRecord(TABLES.vehicles, {
      id: reference.id,
      vin: reference.vin,
      name: getVehicleName(choice),
      batteryKwh: choice.batteryKwh,
      createdAt: Date.now(),
    });
  }

  return new Map(
    survey.vehicleReferences.map(reference => [reference.key, resolveVehicle(reference)]),
  );
}

/** Returns a Map from each network key of the file to a stored network or a new one. */
export function resolveNetworks({ survey, context }, answers) {
  function resolveNetwork({ id, name }) {
    return (
      findReferencedNetwork({ id, name }, context.networks) ??
      (name
        ? createRecord(TABLES.networks, { id, name })
        : context.networks.find(network => network.id === answers.networkId))
    );
  }

  return new Map(
    survey.networkReferences.map(reference => [reference.key, resolveNetwork(reference)]),
  );
}

/** Returns those of the resolved records that are not stored yet and that `usedIds` holds. */
export function listNewRecords(recordsByKey, storedRecords, usedIds) {
  return [...recordsByKey.values()].filter(
    record => !storedRecords.includes(record) && usedIds.has(record.id),
  );
}
