import AppIcon from '../common/AppIcon';
import ListRow from '../common/ListRow';

const MAX_SAMPLE_LENGTH = 22;

function describeSamples([firstSample, secondSample]) {
  const pair = `${firstSample} · ${secondSample}`;
  return secondSample && pair.length <= MAX_SAMPLE_LENGTH ? pair : (firstSample ?? 'Empty');
}

/** One column of the file, with its first values and the `field` that it fills, if any. */
export default function ColumnRow({ title, samples, field, onPress }) {
  return (
    <ListRow
      title={title}
      subtitle={describeSamples(samples)}
      value={field?.label}
      trailing={<AppIcon name={field ? 'menu-down' : 'plus'} color="primary" />}
      onPress={onPress}
    />
  );
}
