import { sumBy } from '@classbook/core/collections';
import { lineInputSchema, type Invoice } from '@classbook/core/invoices/invoice';
import { toHundredths, type Hundredths } from '@classbook/core/money/amount';
import { typedAmount, type AmountStyle } from '@classbook/core/money/typedAmount';
import { daySchema, type Day } from '@classbook/core/time/days';
import { z } from 'zod';

interface Line {
  sessionId?: string | null;
  date: Day | null;
  description: string;
  amount: string;
}

/** The amend form's values. Amounts are as typed until the schema has read them. */
export interface Amendment {
  dueDate: Day;
  lines: Line[];
}

export const EXTRA_LINE: Line = { sessionId: null, date: null, description: '', amount: '' };

export function amendmentOf({ dueDate, lines }: Invoice): Amendment {
  return { dueDate, lines: lines.map(({ id, ...line }) => line) };
}

export function amendmentSchema(style: AmountStyle): z.ZodType<Amendment, Amendment> {
  const lineSchema = lineInputSchema.extend({
    date: daySchema.nullable(),
    amount: typedAmount(style, lineInputSchema.shape.amount),
  });
  return z.object({ dueDate: daySchema, lines: z.array(lineSchema) });
}

/** An amount that cannot be read yet counts as nothing. */
export function typedTotal(lines: Line[], style: AmountStyle): Hundredths {
  const reader = typedAmount(style, lineInputSchema.shape.amount);
  return sumBy(lines, ({ amount }) => toHundredths(reader.safeParse(amount).data ?? '0'));
}
