export function getDeviceLocale() {
  return new Intl.DateTimeFormat().resolvedOptions().locale;
}

/** Returns the two-letter region of a BCP 47 tag such as `zh-Hant-TW`, or undefined. */
export function getRegion(locale) {
  return locale.split('-').find(subtag => /^[A-Z]{2}$/.test(subtag));
}
