import {
  accountFieldsSchema,
  availabilitySchema,
  type AccountFields,
} from '@classbook/core/account/account';
import { typedHandleSchema } from '@classbook/core/bookings/booking';
import { typedAmount, type AmountStyle } from '@classbook/core/money/typedAmount';
import { MINUTES_PER_DAY } from '@classbook/core/time/days';
import { formatClock } from '@classbook/core/time/format';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { typedClock } from '../../components/form/typedClock';
import { optionalTypedCount } from '../../components/form/typedCount';
import { uses24Hours } from '../../device/locale';

type Switches = 'published' | 'clientsPayDirectly';
type Texts = 'displayName' | 'handle' | 'bio' | 'disciplines' | 'sessionMinutes' | 'sessionPrice';

export type ProfileEntry = Pick<AccountFields, Switches | Texts | 'availability'>;

/** The editor's fields as typed. */
export interface ProfileValues extends Record<Texts, string>, Record<Switches, boolean> {
  availability: { weekday: string; from: string; to: string }[];
}

export type ProfileControl = Control<ProfileValues, unknown, ProfileEntry>;

export function profileFormSchema(style: AmountStyle): z.ZodType<ProfileEntry, ProfileValues> {
  const { displayName, bio, published, clientsPayDirectly, ...rules } = accountFieldsSchema.shape;
  const stretch = z.object({
    weekday: z.string().transform(Number),
    from: typedClock,
    // As an end, 00:00 is the midnight that closes the day.
    to: typedClock.transform((minutes) => minutes || MINUTES_PER_DAY),
  });
  return z
    .object({
      displayName,
      bio,
      published,
      clientsPayDirectly,
      handle: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(typedHandleSchema.nullable()),
      disciplines: z.string().transform((text, context) => {
        const names = text.split(/[,;\n]/).map((name) => name.trim());
        const { data, error } = rules.disciplines.safeParse([...new Set(names.filter(Boolean))]);
        if (error) context.addIssue(error.issues[0]?.message ?? '');
        return data ?? z.NEVER;
      }),
      sessionMinutes: optionalTypedCount(
        z.number().max(480, 'A session lasts at most 480 minutes.').pipe(rules.sessionMinutes),
      ).pipe(z.number('Enter a length in minutes.')),
      sessionPrice: typedAmount(style),
      availability: z.array(stretch.pipe(availabilitySchema)),
    })
    .superRefine(({ availability, sessionMinutes }, context) => {
      availability.forEach(({ from, to }, index) => {
        if (to <= from || to - from >= sessionMinutes) return;
        context.addIssue({
          code: 'custom',
          message: 'Too short for one session.',
          path: ['availability', index, 'to'],
        });
      });
    });
}

export function valuesOf(profile: ProfileEntry): ProfileValues {
  const { displayName, bio, published, clientsPayDirectly, sessionPrice } = profile;
  return {
    displayName,
    bio,
    published,
    clientsPayDirectly,
    sessionPrice,
    handle: profile.handle ?? '',
    disciplines: profile.disciplines.join(', '),
    sessionMinutes: String(profile.sessionMinutes),
    availability: profile.availability.map(({ weekday, from, to }) => ({
      weekday: String(weekday),
      from: formatClock(from, uses24Hours),
      to: formatClock(to, uses24Hours),
    })),
  };
}
