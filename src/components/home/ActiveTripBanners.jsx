import { useState } from 'react';

import ActiveTripBanner from './ActiveTripBanner';
import TextButton from '../common/TextButton';

const FOLDED_BANNER_COUNT = 2;

/** A fleet can have dozens of active trips, so all but the newest fold away. */
export default function ActiveTripBanners({ trips }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const shownTrips = isExpanded ? trips : trips.slice(0, FOLDED_BANNER_COUNT);

  return (
    <>
      {shownTrips.map(trip => (
        <ActiveTripBanner key={trip.id} trip={trip} />
      ))}
      {trips.length > FOLDED_BANNER_COUNT && (
        <TextButton
          label={isExpanded ? 'Show fewer' : `Show all ${trips.length} trips in progress`}
          color="onHeader"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
