import { z } from 'zod';
import { emailSchema, idSchema, line, paragraph } from '../fields';
import { amountSchema, currencySchema } from '../money/schemas';
import { MINUTES_PER_DAY } from '../time/days';
import { daySchema, instantSchema, zoneSchema } from '../time/schemas';

export const handleSchema = z
  .string()
  .trim()
  .regex(/^[a-z0-9-]{3,30}$/, 'Use 3 to 30 characters from a–z, 0–9 and hyphen.');

const clockSchema = z.int().min(0).max(MINUTES_PER_DAY);

/** A weekly stretch, in the home zone, in which clients may book. */
export const availabilitySchema = z
  .object({ weekday: z.int().min(0).max(6), from: clockSchema, to: clockSchema })
  .refine(({ from, to }) => to > from, { error: 'The end must be after the start.', path: ['to'] });
export type Availability = z.infer<typeof availabilitySchema>;

export const accountFieldsSchema = z.object({
  displayName: line(80),
  currency: currencySchema,
  timeZone: zoneSchema,
  defaultRate: amountSchema.nullable(),
  onboarded: z.boolean(),
  /** Month and day on which the tax year starts: "04-06". */
  taxYearStart: z
    .string()
    .refine((text) => daySchema.safeParse(`2001-${text}`).success, 'Give the day as MM-DD.'),

  invoicePrefix: line(12),
  nextInvoiceNo: z.int('Enter a whole number.').min(1).max(99_999_999),
  tradingName: line(120),
  businessDetails: paragraph(600),
  bankDetails: paragraph(600),

  handle: handleSchema.nullable(),
  published: z.boolean(),
  bio: paragraph(2000),
  disciplines: z.array(line(40).min(1)).max(20, 'List at most 20 disciplines.'),
  sessionMinutes: z.int().min(10, 'A session lasts at least 10 minutes.').max(480),
  sessionPrice: amountSchema,
  clientsPayDirectly: z.boolean(),
  /** Her account with the card processor, where it pays each instructor separately. */
  paymentAccountId: line(200).nullable(),
  availability: z.array(availabilitySchema).max(70),
});
export type AccountFields = z.infer<typeof accountFieldsSchema>;

export const accountPatchSchema = accountFieldsSchema.partial();
export type AccountPatch = z.infer<typeof accountPatchSchema>;

export const accountSchema = accountFieldsSchema.extend({
  id: idSchema,
  email: emailSchema,
  emailConfirmed: z.boolean(),
  hasPassword: z.boolean(),
  /** True from the first invoice or priced booking. */
  currencyLocked: z.boolean(),
  photoUrl: z.string().nullable(),
  createdAt: instantSchema,
});
export type Account = z.infer<typeof accountSchema>;

/** The account as its owner reads it, with what this server can do for her. */
export const ownAccountSchema = accountSchema.extend({ canMail: z.boolean() });
export type OwnAccount = z.infer<typeof ownAccountSchema>;

export const NEW_ACCOUNT: AccountFields = {
  displayName: '',
  currency: 'GBP',
  timeZone: 'Europe/London',
  defaultRate: null,
  onboarded: false,
  taxYearStart: '04-06',
  invoicePrefix: 'INV-',
  nextInvoiceNo: 1,
  tradingName: '',
  businessDetails: '',
  bankDetails: '',
  handle: null,
  published: false,
  bio: '',
  disciplines: [],
  sessionMinutes: 60,
  sessionPrice: '0.00',
  clientsPayDirectly: false,
  paymentAccountId: null,
  availability: [],
};
