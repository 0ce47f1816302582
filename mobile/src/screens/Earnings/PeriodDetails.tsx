import { memo, type ComponentProps, type ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { useToday } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';
import { PeriodChart } from './PeriodChart';
import { Splits } from './Splits';
import { PERIOD_NOUNS } from './usePeriod';

export const PeriodDetails = memo(function PeriodDetails(
  props: ComponentProps<typeof PeriodChart>,
): ReactElement {
  const { navigate } = useNavigate();
  const today = useToday();
  const { period, earnings, studios } = props;
  const { range } = period;
  if (earnings.all.byStudio.length === 0) {
    return (
      <EmptyState
        icon="earnings"
        title={`Nothing earned or forecast in this ${PERIOD_NOUNS[period.name]}`}
        hint="A class counts toward your forecast as soon as it is in the schedule."
        action={{
          label: 'Add a class',
          onPress: () => navigate('ClassEditor', { day: period.holdsToday ? today : range.from }),
        }}
      />
    );
  }
  return (
    <>
      <PeriodChart {...props} />
      <Splits
        earnings={earnings}
        studios={studios}
        onOpen={(part) => navigate('Breakdown', { ...range, ...part })}
      />
    </>
  );
});
