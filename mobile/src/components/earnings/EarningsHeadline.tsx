import type { Earnings, Measure } from '@classbook/core/earnings/earnings';
import { formatMoney } from '@classbook/core/money/currency';
import type { ReactElement, ReactNode } from 'react';
import { useTheme } from '../../theme/useTheme';
import { HeadlineCard } from '../common/HeadlineCard';
import { Figure, FigureRow, LeadFigure } from './Figure';
import { MEASURES, stagesIn } from './measures';
import { ShareBar } from './ShareBar';

interface Props {
  earnings: Earnings;
  detail: string;
  currency: string;
  onOpen: (measure: Measure) => void;
  /** Stands under the total. */
  change: ReactNode;
  /** Stands beside Paid. */
  beside: ReactNode;
}

/** The total, the stages that add up to it, and how much of it is paid. */
export function EarningsHeadline({
  earnings,
  detail,
  currency,
  onOpen,
  change,
  beside,
}: Props): ReactElement {
  const { colours } = useTheme();
  const stages = stagesIn(earnings);
  const figureOf = (measure: Measure): ReactElement => (
    <Figure
      key={measure}
      {...MEASURES[measure]}
      value={formatMoney(earnings[measure].total, currency)}
      onPress={() => onOpen(measure)}
    />
  );
  return (
    <HeadlineCard>
      <LeadFigure
        label={MEASURES.all.label}
        value={formatMoney(earnings.all.total, currency)}
        detail={detail}
        onPress={() => onOpen('all')}
      />
      <ShareBar
        shares={stages.map((stage) => ({
          colour: colours[MEASURES[stage].tone],
          value: earnings[stage].total,
        }))}
      />
      <FigureRow>{stages.map(figureOf)}</FigureRow>
      <FigureRow>
        {figureOf('paid')}
        {beside}
      </FigureRow>
      {change}
    </HeadlineCard>
  );
}
