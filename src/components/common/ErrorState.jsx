import EmptyState from './EmptyState';
import { getErrorMessage } from '../../utils/errorMessages';

export default function ErrorState({ title = 'Couldn’t load this', error, messages, onRetry }) {
  return (
    <EmptyState
      icon="alert-outline"
      tone="warning"
      title={title}
      message={getErrorMessage(error, messages)}
      action={{ label: 'Retry', icon: 'refresh', onPress: onRetry }}
    />
  );
}
