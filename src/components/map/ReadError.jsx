import SheetMessage from './SheetMessage';
import { getErrorMessage } from '../../utils/errorMessages';

/** The failure of a database `query`. */
export default function ReadError({ query }) {
  return (
    <SheetMessage
      icon="alert-outline"
      tone="warning"
      title="Couldn’t load this"
      message={getErrorMessage(query.error)}
      action={{ label: 'Retry', icon: 'refresh', onPress: query.refetch }}
    />
  );
}
