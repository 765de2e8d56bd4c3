import { PURPOSE_OPTIONS } from '../../utils/tripText';
import SegmentedField from '../form/SegmentedField';

export default function PurposeField() {
  return <SegmentedField name="purpose" label="Purpose" options={PURPOSE_OPTIONS} />;
}
