import SecondaryText from '../common/SecondaryText';

/** Names the sources of `stations` and, where they show, of addresses and of a route. */
export default function DataCredit({ stations = [], hasAddresses = false, hasRoute = false }) {
  const attributions = [...new Set(stations.map(station => station.attribution))];
  const credits = [
    attributions.length > 0 && `Chargers: ${attributions.join('; ')}.`,
    hasRoute && 'Route: © OpenStreetMap contributors.',
    hasAddresses && 'Places: © OpenStreetMap contributors; GeoNames.',
  ];
  return <SecondaryText variant="labelSmall">{credits.filter(Boolean).join(' ')}</SecondaryText>;
}
