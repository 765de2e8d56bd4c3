import { FAST_CHARGER_KW, ULTRA_FAST_CHARGER_KW } from '../../domain/chargerPower';
import { CONNECTORS } from '../../domain/recordFields';
import { listRadiiKm } from '../../domain/searchRadius';
import useFormatter from '../../hooks/useFormatter';
import { formatKilometers } from '../../utils/mapText';
import SelectChip from '../common/SelectChip';
import FloatingChips from '../map/FloatingChips';

const CONNECTOR_OPTIONS = [
  { value: null, label: 'Any plug' },
  ...CONNECTORS.map(value => ({ value, label: value })),
];

const POWER_OPTIONS = [
  { value: null, label: 'Any power' },
  ...[7, FAST_CHARGER_KW, ULTRA_FAST_CHARGER_KW].map(kw => ({ value: kw, label: `${kw}+ kW` })),
];

/** `filter` is `{ radiusKm, connector, minKw }`, and `onChange` gets the changed part. */
export default function StationFilters({ filter, onChange }) {
  const formatter = useFormatter();
  const radiusOptions = listRadiiKm(formatter.unit).map(radiusKm => ({
    value: radiusKm,
    label: formatKilometers(radiusKm, formatter),
  }));

  return (
    <FloatingChips>
      <SelectChip
        title="Radius"
        options={radiusOptions}
        value={filter.radiusKm}
        isHighlighted={false}
        onChange={radiusKm => onChange({ radiusKm })}
      />
      <SelectChip
        title="Plug"
        emptyLabel="Plug"
        options={CONNECTOR_OPTIONS}
        value={filter.connector}
        onChange={connector => onChange({ connector })}
      />
      <SelectChip
        title="Power"
        emptyLabel="Power"
        options={POWER_OPTIONS}
        value={filter.minKw}
        onChange={minKw => onChange({ minKw })}
      />
    </FloatingChips>
  );
}
