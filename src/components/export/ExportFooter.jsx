import JobFooter from './JobFooter';
import useFormatter from '../../hooks/useFormatter';
import { MAX_EXPORT_ROW_COUNT } from '../../services/export/writeExport';
import { getErrorMessage } from '../../utils/errorMessages';

/** The JobFooter for the `job` of useExport. */
export default function ExportFooter(props) {
  const { formatNumber } = useFormatter();
  const messages = {
    EXPORT_TOO_LARGE: `A file holds up to ${formatNumber(MAX_EXPORT_ROW_COUNT)} trips or charges. Choose fewer dates or vehicles.`,
  };
  return <JobFooter describeError={error => getErrorMessage(error, messages)} {...props} />;
}
