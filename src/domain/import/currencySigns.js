import { CURRENCIES } from '../settings';

const CURRENCIES_BY_SIGN = new Map([
  ...CURRENCIES.map(code => [code.toLowerCase(), [code]]),
  ...Object.entries({
    $: ['USD', 'CAD', 'AUD', 'NZD', 'SGD', 'HKD', 'MXN', 'TWD'],
    us$: ['USD'],
    c$: ['CAD'],
    ca$: ['CAD'],
    a$: ['AUD'],
    au$: ['AUD'],
    nz$: ['NZD'],
    hk$: ['HKD'],
    r$: ['BRL'],
    '€': ['EUR'],
    euro: ['EUR'],
    '£': ['GBP'],
    '¥': ['JPY', 'CNY'],
    '₩': ['KRW'],
    '₹': ['INR'],
    '₪': ['ILS'],
    '₺': ['TRY'],
    '฿': ['THB'],
    kr: ['NOK', 'SEK', 'DKK', 'ISK'],
    fr: ['CHF'],
    ft: ['HUF'],
    zł: ['PLN'],
    kč: ['CZK'],
  }),
]);

/** Returns the codes that a lower-case `sign` or code can mean, most common first, or undefined. */
export function listSignCurrencies(sign) {
  return CURRENCIES_BY_SIGN.get(sign);
}

/** A sign that several currencies share means `preferredCurrency` if it can, and otherwise null. */
export function findSignCurrency(sign, preferredCurrency) {
  const currencies = listSignCurrencies(sign) ?? [];
  if (currencies.length === 1) {
    return currencies[0];
  }
  return currencies.includes(preferredCurrency) ? preferredCurrency : null;
}
