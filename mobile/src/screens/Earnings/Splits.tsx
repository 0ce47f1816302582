import {
  partAt,
  type Earnings,
  type Kind,
  type Measure,
  type StudioSplit,
} from '@classbook/core/earnings/earnings';
import type { Hundredths } from '@classbook/core/money/amount';
import type { Studio } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { SectionLabel } from '../../components/common/SectionLabel';
import { KINDS, MEASURES, sourceOf, stagesIn } from '../../components/earnings/measures';
import { MoneyRow, MoneyRows, type Cell } from '../../components/earnings/MoneyRow';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { useMoney } from './useMoney';

/** In a link, the row for private sessions that have no studio. */
export const NO_STUDIO = 'none';
const STUDIOS_IN_VIEW = 5;

interface Props {
  earnings: Earnings;
  studios: readonly Studio[];
  /** The figure to split. The total also shows each row's actual, forecast and paid. */
  measure?: Measure;
  onOpen: (part: { studio: string } | { kind: Kind }) => void;
}

/** The same earnings twice over: by studio, then by type of work. */
export function Splits({ earnings, studios, measure = 'all', onOpen }: Props): ReactElement {
  const money = useMoney();
  const isPainted = useAfterFirstPaint();
  const isShort = earnings[measure].byStudio.length < STUDIOS_IN_VIEW;
  const columns = measure === 'all' ? [...stagesIn(earnings), 'paid' as const] : [];
  const cellsOf = (amountOf: (part: Measure) => Hundredths): Cell[] =>
    columns
      .filter(() => amountOf('all') > 0)
      .map((part) => ({
        label: MEASURES[part].label,
        amount: money(amountOf(part)),
        tone: amountOf(part) > 0 ? MEASURES[part].tone : 'faint',
      }));
  const mixOf = (split: StudioSplit): string => {
    if (split.studioId === null || split.classes === split.total) return '';
    const kinds = KINDS.filter(({ kind }) => split[kind] > 0);
    return kinds.map(({ kind, name }) => `${name} ${money(split[kind])}`).join(' · ');
  };

  return (
    <>
      <SectionLabel title="By studio" />
      <MoneyRows>
        {earnings[measure].byStudio.map((split) => {
          const { name, colour } = sourceOf(split.studioId, studios);
          const studio = split.studioId ?? NO_STUDIO;
          return (
            <MoneyRow
              key={studio}
              name={name}
              colour={colour}
              amount={money(split.total)}
              detail={mixOf(split)}
              cells={cellsOf((part) => partAt(earnings[part], split.studioId).total)}
              onPress={() => onOpen({ studio })}
            />
          );
        })}
      </MoneyRows>
      {(isPainted || isShort) && (
        <>
          <SectionLabel title="By type" />
          <MoneyRows>
            {KINDS.map(({ kind, name, colour }) => (
              <MoneyRow
                key={kind}
                name={name}
                colour={colour}
                amount={money(earnings[measure][kind])}
                cells={cellsOf((part) => earnings[part][kind])}
                onPress={() => onOpen({ kind })}
              />
            ))}
          </MoneyRows>
        </>
      )}
    </>
  );
}
