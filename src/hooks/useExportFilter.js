import { useState } from 'react';

/**
 * Holds the vehicles, period and purpose of an export or report, each null for all.
 * `selection` is for the chips, and `filter` for the database.
 */
export default function useExportFilter({ vehicleId = null, period = null } = {}) {
  const [selection, setSelection] = useState({
    vehicleIds: vehicleId && [vehicleId],
    period,
    purpose: null,
  });
  const { vehicleIds, purpose } = selection;

  return {
    selection,
    filter: { vehicleIds, purpose, ...selection.period },
    updateSelection: changes => setSelection({ ...selection, ...changes }),
  };
}
