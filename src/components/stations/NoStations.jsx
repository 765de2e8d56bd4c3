import { findWiderRadiusKm } from '../../domain/searchRadius';
import useFormatter from '../../hooks/useFormatter';
import { formatKilometers } from '../../utils/mapText';
import AppButton from '../common/AppButton';
import SheetMessage from '../map/SheetMessage';

/** At the widest radius, `searchAction` takes the place of widening it. */
export default function NoStations({ filter, searchAction, onFilterChange }) {
  const formatter = useFormatter();
  const widerRadiusKm = findWiderRadiusKm(filter.radiusKm, formatter.unit);
  const title = `No chargers within ${formatKilometers(filter.radiusKm, formatter)}`;
  const isFiltered = filter.connector !== null || filter.minKw !== null;
  const widenAction = widerRadiusKm && {
    label: `Widen to ${formatKilometers(widerRadiusKm, formatter)}`,
    icon: 'arrow-expand-all',
    onPress: () => onFilterChange({ radiusKm: widerRadiusKm }),
  };

  return (
    <SheetMessage
      icon="map-search-outline"
      title={widenAction ? `${title}; widen radius` : title}
      message={isFiltered ? 'Your plug and power filters apply.' : undefined}
      action={widenAction ?? searchAction}
    >
      {isFiltered && (
        <AppButton
          label="Clear filters"
          tone="info"
          onPress={() => onFilterChange({ connector: null, minKw: null })}
        />
      )}
    </SheetMessage>
  );
}
