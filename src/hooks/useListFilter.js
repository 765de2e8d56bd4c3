import { useState } from 'react';

import useDebouncedValue from './useDebouncedValue';

const NO_SELECTION = { vehicleId: null, networkId: null, purpose: null, period: null };

/**
 * Holds what narrows a list. `selection` is for the chips, and `filter` for the database.
 * `searchText` is null while the search field is closed.
 */
export default function useListFilter(initialSelection) {
  const [selection, setSelection] = useState({ ...NO_SELECTION, ...initialSelection });
  const [searchText, setSearchText] = useState(null);
  const debouncedSearchText = useDebouncedValue(searchText?.trim() ?? '');
  const { period, ...columnFilters } = selection;

  return {
    selection,
    searchText,
    filter: { ...columnFilters, ...period, searchText: debouncedSearchText },
    isFiltered: debouncedSearchText !== '' || Object.values(selection).some(Boolean),
    setSearchText,
    updateSelection: changes => setSelection({ ...selection, ...changes }),
    clearFilter: () => {
      setSelection(NO_SELECTION);
      setSearchText(null);
    },
  };
}
