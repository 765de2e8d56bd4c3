import { PURPOSE_OPTIONS } from '../../utils/tripText';
import SelectChip from '../common/SelectChip';

const OPTIONS = [{ value: null, label: 'All purposes' }, ...PURPOSE_OPTIONS];

/** `value` is a trip purpose, or null for all. */
export default function PurposeFilterChip(props) {
  return <SelectChip title="Purpose" options={OPTIONS} {...props} />;
}
