import { changedFields, isSame } from '@classbook/core/edits/change';
import type { Clash, Clashes } from '@classbook/core/edits/clashes';
import type { Edit } from '@classbook/core/edits/edit';
import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import type { PayRule } from '@classbook/core/studios/payRule';
import { describePay, describePayTerms } from '@classbook/core/studios/payWords';
import { STUDIO_COLOURS, type Studio } from '@classbook/core/studios/studio';
import { formatDate, formatRange } from '@classbook/core/time/format';
import { useMemo } from 'react';
import { useAccount } from '../../data/account';
import { useStudios } from '../../data/studios';
import { whenOf } from '../Classes/classWords';

/** How to name a kind of record, and to say each field's value. Bookkeeping fields have no words. */
interface Words<Item> {
  name: (item: Item) => string;
  fields: {
    [Key in keyof Item]?: [label: string, say?: (value: NonNullable<Item[Key]>) => string];
  };
}

export interface Wording {
  studios: Words<Studio>;
  timeOff: Words<TimeOff>;
  sessions: Words<Session>;
}

export interface Comparison {
  subject: string;
  mine: string[];
  theirs: string[];
}

const yesOrNo = (isSo: boolean): string => (isSo ? 'yes' : 'no');

function wordingFor(currency: string, studios: readonly Studio[]): Wording {
  const money = (amount: string): string => formatMoney(amount, currency);
  const studio = (id: string): string =>
    studios.find((other) => other.id === id)?.name ?? 'a new studio';
  const rules = (all: PayRule[]): string =>
    all
      .map((rule) =>
        [
          describePay(rule, currency),
          describePayTerms(rule, currency),
          rule.from && `from ${formatDate(rule.from)}`,
        ]
          .filter(Boolean)
          .join(', '),
      )
      .join('; ') || 'none';
  return {
    sessions: {
      name: ({ title, start }) => `${title} · ${whenOf(start)}`,
      fields: {
        title: ['Title'],
        type: ['Type'],
        studioId: ['Studio', studio],
        discipline: ['Discipline'],
        start: ['Starts', whenOf],
        end: ['Ends', whenOf],
        timeZone: ['Time zone'],
        rate: ['Rate', money],
        headcount: ['Headcount'],
        status: ['Status'],
        cancellationFee: ['Late fee', money],
        paidDirectlyOn: ['Paid directly', formatDate],
        coveredFor: ['Covering'],
        clientName: ['Client'],
        isPublic: ['Public', yesOrNo],
        isFinal: ['Ends its series', yesOrNo],
        notes: ['Notes'],
      },
    },
    studios: {
      name: ({ name }) => name,
      fields: {
        name: ['Name'],
        colour: [
          'Colour',
          (hex) => STUDIO_COLOURS.find((colour) => colour.hex === hex)?.name ?? hex,
        ],
        defaultRate: ['Rate', money],
        payRules: ['Pay', rules],
        billingName: ['Billing name'],
        billingEmail: ['Billing e-mail'],
        copyEmail: ['Copy to'],
        address: ['Address'],
        paymentTermsDays: ['Days to pay'],
        reference: ['Reference'],
        archived: ['Archived', yesOrNo],
      },
    },
    timeOff: {
      name: (timeOff) => `Time off · ${formatRange(timeOff)}`,
      fields: {
        from: ['From', formatDate],
        to: ['To', formatDate],
        studioIds: ['Only at', (ids) => ids.map(studio).join(', ')],
      },
    },
  };
}

export function useWording(): Wording {
  const { currency } = useAccount();
  const studios = useStudios().data;
  return useMemo(() => wordingFor(currency, studios ?? []), [currency, studios]);
}

/** The first record that an edit changes, and how many follow it. */
export function recordsIn(
  { studios = [], timeOff = [], sessions = [] }: Edit,
  wording: Wording,
): string {
  const first =
    (studios[0] && wording.studios.name(studios[0].record)) ??
    (timeOff[0] && wording.timeOff.name(timeOff[0].record)) ??
    (sessions[0] && wording.sessions.name(sessions[0].record)) ??
    '';
  const others = studios.length + timeOff.length + sessions.length - 1;
  return others > 0 ? `${first}, and ${others} more` : first;
}

function compare<Item extends object>(
  { seen, mine, theirs, fields }: Clash<Item>,
  words: Words<Item>,
): Comparison {
  const keys =
    mine && theirs
      ? fields.filter((key) => !isSame(mine[key], theirs[key]))
      : (Object.keys(changedFields(seen, mine ?? theirs ?? seen)) as (keyof Item)[]);
  function linesOf(item: Item | null): string[] {
    if (!item) return ['Deleted'];
    const lines = keys.flatMap((key) => {
      const [label, say = String] = words.fields[key] ?? [];
      const value = item[key];
      return label
        ? [
            `${label}: ${value === null || value === undefined || value === '' ? 'none' : say(value)}`,
          ]
        : [];
    });
    return lines.length > 0 ? lines : ['Edited'];
  }
  return { subject: words.name(seen), mine: linesOf(mine), theirs: linesOf(theirs) };
}

export function comparisonsOf(
  { studios, timeOff, sessions }: Clashes,
  wording: Wording,
): Comparison[] {
  return [
    ...studios.map((clash) => compare(clash, wording.studios)),
    ...timeOff.map((clash) => compare(clash, wording.timeOff)),
    ...sessions.map((clash) => compare(clash, wording.sessions)),
  ];
}
