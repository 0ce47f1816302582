/** An exact amount as records and the API hold it: "105.00". */
export type Amount = string;
/** A whole number of hundredths, in which all arithmetic is done. */
export type Hundredths = number;

export const MAX_AMOUNT: Hundredths = 999_999_999;

export function toHundredths(amount: Amount): Hundredths {
  // Exact: up to MAX_AMOUNT and far beyond, a double is out by much less than half a hundredth.
  return Math.round(Number(amount) * 100) + 0;
}

export function toAmount(hundredths: Hundredths): Amount {
  if (!Number.isSafeInteger(hundredths)) throw new RangeError(`${hundredths} is not whole`);
  const digits = String(Math.abs(hundredths)).padStart(3, '0');
  return `${hundredths < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

/** hundredths × numerator ÷ denominator, with halves rounded up. */
export function prorate(
  hundredths: Hundredths,
  numerator: number,
  denominator: number,
): Hundredths {
  return Math.floor((2 * hundredths * numerator + denominator) / (2 * denominator));
}
