import { useState } from 'react';

/**
 * Holds the map's selection among the pins of `stations`. `selectedStations` is null without one,
 * and `mapProps` are for MapCanvas.
 */
export default function useStationSelection(stations) {
  const [selection, setSelection] = useState(null);
  const selectedIds = new Set(selection?.pins.map(pin => pin.id));
  const matches = stations?.filter(station => selectedIds.has(station.id)) ?? [];
  const hasSelection = matches.length > 0;

  return {
    selectedStations: hasSelection ? matches : null,
    mapProps: { selectedId: hasSelection ? selection.id : null, onSelect: setSelection },
    closeAction: { label: 'Close', onPress: () => setSelection(null) },
  };
}
