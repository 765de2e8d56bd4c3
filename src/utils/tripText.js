export const PURPOSE_OPTIONS = [
  { value: 'personal', label: 'Personal', icon: 'road-variant' },
  { value: 'business', label: 'Business', icon: 'briefcase-outline' },
  { value: 'commute', label: 'Commute', icon: 'office-building-outline' },
];

export function getPurposeOption(purpose) {
  return PURPOSE_OPTIONS.find(option => option.value === purpose);
}

function shortenAddress(address) {
  return address?.split(',')[0];
}

/** A trip without a title is named after its ends. */
export function getTripTitle({ title, startAddress, endAddress }) {
  const [origin, destination] = [startAddress, endAddress].map(shortenAddress);
  if (title) {
    return title;
  }
  if (destination && destination !== origin) {
    return `${origin || 'Trip'} to ${destination}`;
  }
  return origin ? `Trip from ${origin}` : 'Trip';
}
