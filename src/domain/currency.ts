// Hermes has neither Intl.DisplayNames nor Intl.supportedValuesOf.
const CURRENCY_NAMES: Record<string, string> = {
  AED: 'UAE dirham',
  ARS: 'Argentine peso',
  AUD: 'Australian dollar',
  BRL: 'Brazilian real',
  CAD: 'Canadian dollar',
  CHF: 'Swiss franc',
  CLP: 'Chilean peso',
  CNY: 'Chinese yuan',
  COP: 'Colombian peso',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  EUR: 'Euro',
  GBP: 'Pound sterling',
  HKD: 'Hong Kong dollar',
  HUF: 'Hungarian forint',
  ILS: 'Israeli shekel',
  INR: 'Indian rupee',
  JPY: 'Japanese yen',
  KRW: 'South Korean won',
  MXN: 'Mexican peso',
  NOK: 'Norwegian krone',
  NZD: 'New Zealand dollar',
  PEN: 'Peruvian sol',
  PLN: 'Polish złoty',
  RON: 'Romanian leu',
  SEK: 'Swedish krona',
  SGD: 'Singapore dollar',
  TRY: 'Turkish lira',
  UAH: 'Ukrainian hryvnia',
  USD: 'US dollar',
  UYU: 'Uruguayan peso',
  ZAR: 'South African rand',
};

/** Lists `preferredCodes` first, even those without a name here, then the other currencies by code. */
export function listCurrencies(preferredCodes: readonly string[]): { code: string; name?: string }[] {
  const codes = new Set([...preferredCodes, ...Object.keys(CURRENCY_NAMES)]);
  return [...codes].map((code) => ({ code, name: CURRENCY_NAMES[code] }));
}
