function compareCandidates(first, second) {
  return (
    Number(second.isDefault) - Number(first.isDefault) ||
    (second.lastUsedAt ?? 0) - (first.lastUsedAt ?? 0) ||
    (first.id < second.id ? -1 : 1)
  );
}

/**
 * Sync can leave two flagged vehicles or none, so the flag is only the first criterion.
 * Returns null when no vehicle is active.
 */
export function findDefaultVehicleId(vehicles) {
  const candidates = vehicles.filter(vehicle => !vehicle.archived && !vehicle.deletedAt);
  return candidates.sort(compareCandidates)[0]?.id ?? null;
}
