import VehicleSetChip from './VehicleSetChip';
import ChipRow from '../common/ChipRow';
import PeriodFilterChip from '../lists/PeriodFilterChip';

/** The chips for `exportFilter`, from useExportFilter. `children` are further chips. */
export default function ExportFilterChips({ exportFilter, style, children }) {
  const { selection, updateSelection } = exportFilter;
  return (
    <ChipRow style={style}>
      <PeriodFilterChip value={selection.period} onChange={period => updateSelection({ period })} />
      <VehicleSetChip
        value={selection.vehicleIds}
        onChange={vehicleIds => updateSelection({ vehicleIds })}
      />
      {children}
    </ChipRow>
  );
}
