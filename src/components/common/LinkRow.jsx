import AppIcon from './AppIcon';
import ListRow from './ListRow';

/** A row that leads to another screen. */
export default function LinkRow(props) {
  return (
    <ListRow trailing={<AppIcon name="chevron-right" color="onSurfaceVariant" />} {...props} />
  );
}
