import { CURRENCIES } from '../domain/settings';

/** Lists `leadingCurrencies` first. They can include a code that is no longer in circulation. */
export function getCurrencyOptions(...leadingCurrencies) {
  return [...new Set([...leadingCurrencies, ...CURRENCIES])].map(code => ({
    value: code,
    label: code,
  }));
}
