import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { useExtras } from '../../data/earnings';
import { useSessions } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { allOf } from '../../loadable';
import type { ScreenProps } from '../../navigation/routes';
import { AwayBanner } from '../Schedule/AwayBanner';
import { DeeperViews } from './DeeperViews';
import { TO_OUTLOOK } from './OutlookButton';
import { PeriodEarnings } from './PeriodEarnings';
import { PeriodPicker } from './PeriodPicker';
import { usePeriod } from './usePeriod';

const HELP =
  'Actual is what you have marked taught. To confirm has started but is not marked yet, and ' +
  'forecast is still ahead. Together they make the total. Paid is how much of that total has ' +
  'been paid, whenever the money arrived. Fees, extras and tickets stand beside it as other ' +
  'income. Tap any figure or bar to see its classes.';

export function EarningsScreen({ navigation, route }: ScreenProps<'Earnings'>): ReactElement {
  const picking = usePeriod('week');
  const { period } = picking;
  const state = allOf({ sessions: useSessions(period.range), studios: useStudios() });
  const extras = useExtras(period.range);
  const isPainted = useAfterFirstPaint();

  const showThisWeek = useEffectEvent(() => {
    picking.choose('week');
    picking.goTo(null);
    navigation.dispatch(CommonActions.setParams({ show: undefined }));
  });
  const asked = route.params?.show;
  useEffect(() => {
    if (asked) showThisWeek();
  }, [asked]);

  return (
    <Screen
      title="Earnings"
      help={HELP}
      actions={TO_OUTLOOK}
      onRefresh={() => Promise.all([state.retry(), extras.retry()])}
    >
      <AwayBanner />
      <PeriodPicker {...picking} />
      <Loaded state={state}>
        {(data) => <PeriodEarnings period={period} extras={extras} {...data} />}
      </Loaded>
      {isPainted && <DeeperViews />}
    </Screen>
  );
}
