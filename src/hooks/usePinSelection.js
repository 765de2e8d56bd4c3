import { useState } from 'react';

/**
 * Holds the map's selection among `items`, each of which has the `id` of its pin. `selectedItems`
 * is null without a selection, and `mapProps` are for MapCanvas.
 */
export default function usePinSelection(items) {
  const [selection, setSelection] = useState(null);

  // The items are looked up on each render, so that an edited or deleted one does not show stale.
  const selectedIds = new Set(selection?.pins.map(pin => pin.id));
  const matches = items?.filter(item => selectedIds.has(item.id)) ?? [];
  const hasSelection = matches.length > 0;

  return {
    selectedItems: hasSelection ? matches : null,
    mapProps: { selectedId: hasSelection ? selection.id : null, onSelect: setSelection },
    closeAction: { label: 'Close', onPress: () => setSelection(null) },
  };
}
