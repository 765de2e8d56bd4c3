import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders `children(data)` once the RTK Query result `query` has data. */
export default function QueryView({ query, skeleton = <Skeleton />, children }) {
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return query.data === undefined ? skeleton : children(query.data);
}
