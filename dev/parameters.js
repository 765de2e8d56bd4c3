/** The preview's URL parameters. The first value of each is its default. */
const PARAMETER_VALUES = {
  data: ['demo', 'empty', 'single', 'large', 'extreme', 'corrupt'],
  network: ['online', 'offline'],
  location: ['granted', 'denied', 'undetermined', 'unavailable'],
  lookups: ['server', 'fixed'],
  map: ['available', 'unavailable'],
  systemBars: ['hidden', 'shown'],
  tripCount: ['100000'],
};

const PARAMETER_PATTERNS = {
  location: { pattern: /^-?\d+(\.\d+)?,-?\d+(\.\d+)?$/, description: 'LAT,LNG' },
  tripCount: { pattern: /^\d+$/, description: 'another whole number' },
};

function validateParameter(name, value) {
  const { pattern, description } = PARAMETER_PATTERNS[name] ?? {};
  if (!PARAMETER_VALUES[name].includes(value) && !pattern?.test(value)) {
    const expected = PARAMETER_VALUES[name].concat(description ?? []).join(', ');
    throw new Error(`URL parameter ${name} is "${value}"; expected one of: ${expected}.`);
  }
  return value;
}

export function getParameter(name) {
  const value = new URLSearchParams(window.location.search).get(name);
  return validateParameter(name, value ?? PARAMETER_VALUES[name][0]);
}

export function setParameter(name, value) {
  const url = new URL(window.location.href);
  url.searchParams.set(name, validateParameter(name, value));
  window.history.replaceState(null, '', url);
}

export function validateParameters() {
  Object.keys(PARAMETER_VALUES).forEach(getParameter);
}
