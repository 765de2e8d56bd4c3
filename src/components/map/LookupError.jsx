import SheetMessage from './SheetMessage';

const CONNECTION_STATE = { icon: 'cloud-off-outline', title: 'Needs connection' };

// Retrying cannot change these answers.
const FINAL_STATES = {
  outside_region: {
    icon: 'map-marker-question-outline',
    title: 'Outside the covered area',
    message: 'Wattmile has no roads or chargers for this place yet.',
  },
  no_route: {
    icon: 'sign-direction-remove',
    title: 'No route found',
    message: 'No road on Wattmile’s map connects these two places.',
  },
};

const MESSAGES = {
  NO_CONNECTION: 'You’re offline. Trips and charges can still be logged.',
  TIMEOUT: 'The server took too long to answer.',
  rate_limited: 'Too many searches. Wait a few minutes and try again.',
  routing_unavailable: 'Route planning isn’t available right now.',
};

/** `changeAction` holds AppButton's props for choosing another place. */
export default function LookupError({ query, changeAction }) {
  const { code } = query.error;
  if (FINAL_STATES[code]) {
    return <SheetMessage tone="warning" {...FINAL_STATES[code]} action={changeAction} />;
  }
  return (
    <SheetMessage
      tone="warning"
      {...CONNECTION_STATE}
      message={MESSAGES[code] ?? 'The server can’t be reached right now.'}
      action={{ label: 'Retry', icon: 'refresh', onPress: query.refetch }}
    />
  );
}
