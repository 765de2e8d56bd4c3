/** Returns the year, make and model that the vehicle has, or an empty string. */
export function describeModel({ year, make, model }) {
  return [year, make, model].filter(Boolean).join(' ');
}

/** Returns the options of a picker or an OptionSheet. */
export function getVehicleOptions(vehicles) {
  return vehicles.map(vehicle => ({
    value: vehicle.id,
    label: vehicle.name,
    description: vehicle.archived ? 'Archived' : describeModel(vehicle),
  }));
}
