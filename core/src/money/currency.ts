import { toAmount, toHundredths, type Amount, type Hundredths } from './amount';

export const CURRENCIES = [
  { code: 'GBP', symbol: '£', name: 'Pound sterling' },
  { code: 'EUR', symbol: '€', name: 'Euro' },
  { code: 'USD', symbol: '$', name: 'US dollar' },
  { code: 'AUD', symbol: '$', name: 'Australian dollar' },
  { code: 'CAD', symbol: '$', name: 'Canadian dollar' },
  { code: 'NZD', symbol: '$', name: 'New Zealand dollar' },
  { code: 'SGD', symbol: '$', name: 'Singapore dollar' },
  { code: 'HKD', symbol: '$', name: 'Hong Kong dollar' },
  { code: 'CHF', symbol: 'CHF', name: 'Swiss franc' },
  { code: 'SEK', symbol: 'kr', name: 'Swedish krona' },
  { code: 'NOK', symbol: 'kr', name: 'Norwegian krone' },
  { code: 'DKK', symbol: 'kr', name: 'Danish krone' },
  { code: 'PLN', symbol: 'zł', name: 'Polish złoty' },
  { code: 'AED', symbol: 'AED', name: 'UAE dirham' },
  { code: 'INR', symbol: '₹', name: 'Indian rupee' },
  { code: 'ZAR', symbol: 'R', name: 'South African rand' },
] as const;

export function symbolOf(currency: string): string {
  return CURRENCIES.find(({ code }) => code === currency)?.symbol ?? currency;
}

/** "£1,250.00" or "−£10.00", the same on every screen and PDF whatever the locale. */
export function formatMoney(value: Hundredths | Amount, currency: string): string {
  const hundredths = typeof value === 'string' ? toHundredths(value) : value;
  const symbol = symbolOf(currency);
  const gap = symbol.length > 1 ? '\u00a0' : '';
  const digits = toAmount(Math.abs(hundredths)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${hundredths < 0 ? '−' : ''}${symbol}${gap}${digits}`;
}
