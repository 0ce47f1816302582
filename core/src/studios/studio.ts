import { z } from 'zod';
import { idSchema, line, optionalEmailSchema, paragraph } from '../fields';
import { amountSchema } from '../money/schemas';
import type { Day } from '../time/days';
import { flatRule, payRuleSchema, ruleOn, type PayRule } from './payRule';

export const STUDIO_COLOURS = [
  { name: 'Red', hex: '#DC2626' },
  { name: 'Blue', hex: '#2563EB' },
  { name: 'Green', hex: '#15803D' },
  { name: 'Orange', hex: '#F97316' },
  { name: 'Violet', hex: '#7C3AED' },
  { name: 'Teal', hex: '#0E9AA7' },
  { name: 'Pink', hex: '#DB2777' },
  { name: 'Yellow', hex: '#EAB308' },
] as const;

export const MAX_STUDIOS = 500;

export const studioFieldsSchema = z.object({
  name: line(120).min(1, 'Enter the studio’s name.'),
  colour: z.string().regex(/^#[0-9a-f]{6}$/i, 'Give the colour as #RRGGBB.'),
  /** The flat rate on any date that no pay rule covers. */
  defaultRate: amountSchema.nullable(),
  payRules: z
    .array(payRuleSchema)
    .max(200, 'A studio has at most 200 changes of pay.')
    .refine(
      (rules) => new Set(rules.map(({ from }) => from)).size === rules.length,
      'Two pay rules cannot start on the same day.',
    ),
  billingName: line(120),
  billingEmail: optionalEmailSchema,
  copyEmail: optionalEmailSchema,
  address: paragraph(400).nullable(),
  /** Days from issue to due date; null for the usual 14. */
  paymentTermsDays: z.int('Enter whole days.').min(0).max(365, 'Use at most 365 days.').nullable(),
  /** Printed on each of its invoices, such as a supplier number. */
  reference: line(80),
  archived: z.boolean(),
});
export type StudioFields = z.infer<typeof studioFieldsSchema>;

export const studioSchema = studioFieldsSchema.extend({ id: idSchema });
export type Studio = z.infer<typeof studioSchema>;

export const studioInputSchema = studioSchema.partial().required({ name: true });
export type StudioInput = z.infer<typeof studioInputSchema>;

/** The first colour that the fewest studios in use have. */
export function freeColour(studios: readonly Studio[]): string {
  const uses = STUDIO_COLOURS.map(
    ({ hex }) => studios.filter((studio) => !studio.archived && studio.colour === hex).length,
  );
  return (STUDIO_COLOURS[uses.indexOf(Math.min(...uses))] ?? STUDIO_COLOURS[0]).hex;
}

export function newStudio(input: StudioInput & { id: string }, others: readonly Studio[]): Studio {
  return {
    colour: freeColour(others),
    defaultRate: null,
    payRules: [],
    billingName: '',
    billingEmail: '',
    copyEmail: '',
    address: null,
    paymentTermsDays: null,
    reference: '',
    archived: false,
    ...input,
  };
}

/** What a studio pays on a day: its rule, else its default rate as one, else null. */
export function payOn({ payRules, defaultRate }: Studio, day: Day): PayRule | null {
  return ruleOn(payRules, day) ?? (defaultRate === null ? null : flatRule(defaultRate));
}
