import Screen from './Screen';
import ScreenHeader from './ScreenHeader';
import EmptyState from '../common/EmptyState';
import QueryView from '../common/QueryView';
import Skeleton from '../common/Skeleton';

/**
 * Renders the screen `children(data)` once `query` has data. Until then it renders a screen named
 * `title` in its loading or error state. Null data means that the record was deleted.
 */
export default function RecordLoader({ title, query, children }) {
  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <QueryView query={query} skeleton={<Skeleton isInset />}>
        {() => (
          <EmptyState
            icon="delete-outline"
            tone="info"
            title="This was deleted"
            message="It was removed here or on another of your phones."
          />
        )}
      </QueryView>
    </Screen>
  );
}
