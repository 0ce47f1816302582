import { CURRENCIES } from '@classbook/core/money/currency';
import type { Choice } from '../../components/form/ChoiceSheet';

/** The usual currencies, and the account's own if it is not among them. */
export function currencyChoices(current: string): Choice[] {
  const choices = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${name} (${code})` }));
  const isListed = choices.some(({ value }) => value === current);
  return isListed ? choices : [{ value: current, label: current }, ...choices];
}
