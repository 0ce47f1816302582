import { indexById } from '@classbook/core/collections';
import type { Earnings, Measure, StudioSplit } from '@classbook/core/earnings/earnings';
import type { Hundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import type { Studio } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { SectionLabel } from '../../components/common/SectionLabel';
import { SplitRow } from '../../components/earnings/SplitRow';
import { useAccount } from '../../data/account';
import { useNavigate } from '../../navigation/routes';
import { PRIVATE_COLOUR } from '../../theme/contrast';
import { useTheme } from '../../theme/useTheme';

const KINDS = [
  { kind: 'classes', name: 'Studio classes' },
  { kind: 'covers', name: 'Covers' },
  { kind: 'private', name: 'Private sessions' },
] as const;

/** What a studio's total is made of, unless it is ordinary classes alone. */
function mixOf(split: StudioSplit, currency: string): string | undefined {
  if (split.studioId === null || split.classes === split.total) return undefined;
  return KINDS.filter(({ kind }) => split[kind] > 0)
    .map(({ kind, name }) => `${name} ${formatMoney(split[kind], currency)}`)
    .join(' · ');
}

interface Props {
  earnings: Earnings;
  studios: readonly Studio[];
}

/** The same earnings twice over: by studio, then by kind of work. */
export function Splits({ earnings, studios }: Props): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const { colours } = useTheme();
  const studiosById = indexById(studios);
  const shareOf = (measure: Measure, studioId: string | null): Hundredths =>
    earnings[measure].byStudio.find((split) => split.studioId === studioId)?.total ?? 0;

  return (
    <>
      <SectionLabel title="By studio" />
      {earnings.all.byStudio.map((split) => {
        const { studioId } = split;
        const studio = studioId === null ? undefined : studiosById.get(studioId);
        return (
          <SplitRow
            key={studioId ?? 'private'}
            name={studioId === null ? 'Private clients' : (studio?.name ?? 'Another studio')}
            detail={mixOf(split, currency)}
            colour={studio?.colour ?? PRIVATE_COLOUR}
            amountOf={(measure) => shareOf(measure, studioId)}
            currency={currency}
            onPress={studio && (() => navigate('StudioDetail', { id: studio.id }))}
          />
        );
      })}
      <SectionLabel title="By kind of work" />
      {KINDS.map(({ kind, name }) => (
        <SplitRow
          key={kind}
          name={name}
          colour={colours.outline}
          amountOf={(measure) => earnings[measure][kind]}
          currency={currency}
        />
      ))}
    </>
  );
}
