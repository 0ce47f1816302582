import type { Estimate } from '@classbook/core/forecast/outlook';
import type { ReactElement } from 'react';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { MoneyRow, MoneyRows } from '../../../components/earnings/MoneyRow';
import { useNavigate } from '../../../navigation/routes';
import { useMoney } from '../useMoney';
import { describeRange, PART_NAMES } from './words';

interface Props {
  title: string;
  estimate: Estimate;
  /** False with too little history, when it is only what is scheduled. */
  isEstimated: boolean;
}

/** What an expected figure is made of. */
export function EstimateParts({ title, estimate, isEstimated }: Props): ReactElement {
  const { navigate } = useNavigate();
  const money = useMoney();
  const { parts, range, expected } = estimate;
  return (
    <>
      <SectionLabel title={title} />
      <MoneyRows>
        {PART_NAMES.filter(([part]) => part === 'scheduled' || parts[part] !== 0).map(
          ([part, name]) => (
            <MoneyRow
              key={part}
              name={name}
              amount={money(parts[part])}
              tone={part === 'scheduled' ? 'text' : 'secondary'}
              onPress={part === 'scheduled' ? () => navigate('Breakdown', range) : undefined}
            />
          ),
        )}
        {isEstimated && (
          <MoneyRow
            name="Estimate"
            amount={money(expected)}
            detail={describeRange(estimate, money)}
            tone="accentText"
          />
        )}
      </MoneyRows>
    </>
  );
}
