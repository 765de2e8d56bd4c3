import AppText from './AppText';

export default function SecondaryText(props) {
  return <AppText variant="bodySmall" color="onSurfaceVariant" {...props} />;
}
