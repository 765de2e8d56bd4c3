import { createSelector } from '@reduxjs/toolkit';

import { useListVehiclesQuery } from '../store/vehicleEndpoints';

const selectVehicleViews = createSelector([result => result.data], vehicles => {
  const vehiclesById = new Map(vehicles.map(vehicle => [vehicle.id, vehicle]));
  const activeVehicles = vehicles.filter(vehicle => !vehicle.archived);
  const defaultVehicle = vehicles.find(vehicle => vehicle.isDefault);

  // A trip or stop can arrive through sync before its vehicle does.
  function getVehicle(id) {
    return vehiclesById.get(id) ?? { id, name: 'Unknown vehicle', connectors: [] };
  }

  /** Returns the active vehicles, plus the one with `id` if it is not among them. */
  function listVehiclesWith(id) {
    return activeVehicles.some(vehicle => vehicle.id === id)
      ? activeVehicles
      : [...activeVehicles, getVehicle(id)];
  }

  return { vehicles, activeVehicles, defaultVehicle, getVehicle, listVehiclesWith };
});

/** StartupGate loads the vehicles before any screen renders, so there is no loading state. */
export default function useVehicles() {
  return selectVehicleViews(useListVehiclesQuery());
}
