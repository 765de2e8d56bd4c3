import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import useCurrentPosition from './useCurrentPosition';
import useSavedLocations from './useSavedLocations';
import { findSiteAt, hasPosition } from '../domain/geography';
import { useLazyGetAddressQuery } from '../store/lookupEndpoints';

/**
 * Fills the form values `names.lat`, `names.lng` and `names.address` from GPS. A saved location at
 * the position gives its name, offline too; otherwise the server gives an address. Saving waits
 * for neither, and a late result never replaces what the person typed or chose.
 */
export default function useLocationField({
  names,
  shouldLocateOnOpen,
  shouldUseSavedName,
  onLocate,
}) {
  const { getValues, setValue } = useFormContext();
  const [lat, lng, address] = useWatch({ name: [names.lat, names.lng, names.address] });
  const savedLocations = useSavedLocations();
  const { findPosition, isDenied, isLocating, error } = useCurrentPosition();
  const [getAddress, addressQuery] = useLazyGetAddressQuery();
  const editCount = useRef(0);
  const automaticPosition = useRef(null);

  function setPosition(position, options) {
    setValue(names.lat, position?.lat ?? null, options);
    setValue(names.lng, position?.lng ?? null, options);
  }

  /** Changes when another part of the form, such as a station shortcut, sets the location. */
  function getLocationKey() {
    return JSON.stringify(getValues([names.lat, names.lng, names.address]));
  }

  async function fillFromGps({ isAutomatic }) {
    const editCountAtStart = ++editCount.current;
    let expectedLocation = getLocationKey();
    const isCurrent = () =>
      editCount.current === editCountAtStart && getLocationKey() === expectedLocation;
    const position = await findPosition();
    if (!position || !isCurrent()) {
      return;
    }
    const options = { shouldDirty: !isAutomatic };
    const savedLocation = shouldUseSavedName ? findSiteAt(savedLocations, position) : null;
    automaticPosition.current = isAutomatic ? position : null;
    setPosition(position, options);
    setValue(names.address, savedLocation?.name ?? null, options);
    expectedLocation = getLocationKey();
    onLocate?.({ position, savedLocation });

    if (!savedLocation) {
      // On failure the address stays blank, and the backfill job looks it up later.
      const { data, isSuccess } = await getAddress(position, true);
      if (isSuccess && isCurrent()) {
        setValue(names.address, data.address, options);
      }
    }
  }

  const locateOnOpen = useEffectEvent(() => {
    if (shouldLocateOnOpen) {
      fillFromGps({ isAutomatic: true });
    }
  });
  useEffect(() => locateOnOpen(), []);

  function removePosition() {
    editCount.current++;
    setPosition(null, { shouldDirty: true });
  }

  /** Typed text names another site than a position that the person never asked for. */
  function recordTyping() {
    editCount.current++;
    if (automaticPosition.current?.lat === lat) {
      removePosition();
    }
  }

  return {
    position: hasPosition({ lat, lng }) ? { lat, lng } : null,
    address,
    isDenied,
    isLocating,
    positionError: error,
    addressError: addressQuery.error,
    locateDevice: () => fillFromGps({ isAutomatic: false }),
    removePosition,
    recordTyping,
  };
}
