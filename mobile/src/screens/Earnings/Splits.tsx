import {
  partAt,
  type Earnings,
  type Kind,
  type Measure,
  type StudioSplit,
} from '@classbook/core/earnings/earnings';
import type { Hundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import type { Studio } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { SectionLabel } from '../../components/common/SectionLabel';
import { KINDS, MEASURES, sourceOf, STAGES } from '../../components/earnings/measures';
import { MoneyRow, MoneyRows } from '../../components/earnings/MoneyRow';
import { useAccount } from '../../data/account';

/** In a link, the row for private sessions that have no studio. */
export const NO_STUDIO = 'none';

const PARTS = [...STAGES, 'paid'] as const;

interface Props {
  earnings: Earnings;
  studios: readonly Studio[];
  /** The figure to split. The total also shows each row's actual, forecast and paid. */
  measure?: Measure;
  onOpen: (part: { studio: string } | { kind: Kind }) => void;
}

/** The same earnings twice over: by studio, then by type of work. */
export function Splits({ earnings, studios, measure = 'all', onOpen }: Props): ReactElement {
  const { currency } = useAccount();
  // No line breaks between a word and its amount.
  const named = (name: string, amount: Hundredths): string =>
    `${name} ${formatMoney(amount, currency)}`.replaceAll(' ', '\u00a0');
  const partsOf = (amountOf: (part: Measure) => Hundredths): string[] =>
    PARTS.filter((part) => measure === 'all' && amountOf(part) > 0).map((part) =>
      named(MEASURES[part].label, amountOf(part)),
    );
  const mixOf = (split: StudioSplit): string => {
    if (split.studioId === null || split.classes === split.total) return '';
    const kinds = KINDS.filter(({ kind }) => split[kind] > 0);
    return kinds.map(({ kind, name }) => named(name, split[kind])).join(' · ');
  };

  return (
    <>
      <SectionLabel title="By studio" />
      <MoneyRows>
        {earnings[measure].byStudio.map((split) => {
          const { name, colour } = sourceOf(split.studioId, studios);
          const parts = partsOf((part) => partAt(earnings[part], split.studioId).total);
          const studio = split.studioId ?? NO_STUDIO;
          return (
            <MoneyRow
              key={studio}
              name={name}
              colour={colour}
              amount={formatMoney(split.total, currency)}
              detail={[parts.join(' · '), mixOf(split)].filter(Boolean).join('\n')}
              onPress={() => onOpen({ studio })}
            />
          );
        })}
      </MoneyRows>
      <SectionLabel title="By type" />
      <MoneyRows>
        {KINDS.map(({ kind, name, colour }) => (
          <MoneyRow
            key={kind}
            name={name}
            colour={colour}
            amount={formatMoney(earnings[measure][kind], currency)}
            detail={partsOf((part) => earnings[part][kind]).join(' · ')}
            onPress={() => onOpen({ kind })}
          />
        ))}
      </MoneyRows>
    </>
  );
}
