import type { ClientBooking } from '@classbook/core/bookings/booking';
import {
  formatPrice,
  formatWhen,
  formatZoneTime,
  priceOfBooking,
} from '@classbook/core/bookings/wording';
import { formatMoney } from '@classbook/core/money/currency';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FactTable, type Fact } from '../../components/common/FactTable';
import { ProblemText } from '../../components/common/ProblemText';
import { Screen } from '../../components/common/Screen';
import { pay, useOwnBooking } from '../../data/visitor';
import { openCheckout } from '../../device/checkout';
import { uses24Hours } from '../../device/locale';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { stateOf } from './bookingState';
import { rememberClient } from './lastClient';
import { Visited } from './Visited';

const GONE = {
  title: 'This booking was not found',
  hint: 'Open the whole link from your confirmation.',
};

function factsOf(booking: ClientBooking): Fact[] {
  const { timeZone, displayName } = booking;
  return [
    { label: 'What', value: `${booking.title} with ${displayName}` },
    {
      label: 'When',
      value: `${formatWhen(booking, timeZone, uses24Hours)}\n${formatZoneTime(timeZone)}`,
    },
    { label: 'Where', value: booking.venue },
    { label: 'Price', value: formatPrice(priceOfBooking(booking), booking.currency, displayName) },
    { label: 'For', value: `${booking.clientName}\n${booking.clientEmail}` },
  ].filter(({ value }) => value);
}

/** A client's own booking: its payment, its confirmation, and whatever became of it. */
export function ClientBookingScreen({
  route,
  navigation,
}: ScreenProps<'ClientBooking'>): ReactElement {
  const state = useOwnBooking(route.params);
  const payment = useAction();
  const booking = state.data;
  const handle = booking?.handle;
  const toProfile = handle
    ? () => navigation.popTo('PublicProfile', { at: `@${handle}` })
    : undefined;

  async function payNow(): Promise<void> {
    const { checkoutUrl } = await pay(route.params);
    if (checkoutUrl) await openCheckout(checkoutUrl);
  }

  function actionFor(shown: ClientBooking): ReactElement | undefined {
    const { next } = stateOf(shown);
    if (next === 'pay') {
      const label = shown.awaitsProcessor
        ? 'Return to checkout'
        : `Pay ${formatMoney(shown.amount, shown.currency)}`;
      return (
        <Button grow label={label} busy={payment.busy} onPress={() => void payment.run(payNow)} />
      );
    }
    if (!handle || !toProfile) return undefined;
    if (!next) return <Button grow kind="outlined" label="Back to profile" onPress={toProfile} />;
    const bookAgain = (): void => {
      rememberClient(shown);
      navigation.replace('Book', { handle, ...(shown.eventId && { eventId: shown.eventId }) });
    };
    return <Button grow label="Book again" onPress={bookAgain} />;
  }

  return (
    <Screen title="Your booking" onBack={toProfile} footer={booking && actionFor(booking)}>
      <Visited state={state} gone={GONE}>
        {(shown) => (
          <>
            <View role="status">
              <EmptyState {...stateOf(shown)} />
            </View>
            {shown.status !== 'confirmed' && (
              <ProblemText
                problem={payment.problem !== stateOf(shown).hint ? payment.problem : null}
              />
            )}
            <FactTable facts={factsOf(shown)} />
          </>
        )}
      </Visited>
    </Screen>
  );
}
