/** Joins the non-empty `details` of a secondary line. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}

export function formatPosition({ lat, lng }) {
  return `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}
