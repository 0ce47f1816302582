import { useContext, useDeferredValue, useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { AccountContext } from '../../data/account';
import { usePublicProfile } from '../../data/visitor';
import { newId } from '../../device/newId';
import { useRunAhead } from '../../hooks/useRunAhead';
import type { ScreenProps } from '../../navigation/routes';
import { BookingForm } from './BookingForm';
import { FollowDialog } from './FollowDialog';
import { ProfileView } from './ProfileView';
import { PROFILE_GONE, Visited } from './Visited';

const BOOKING_CODE = [() => BookingForm, () => IconButton, newId];

export function PublicProfileScreen({
  route,
  navigation,
}: ScreenProps<'PublicProfile'>): ReactElement {
  const handle = route.params.at.slice(1);
  const state = usePublicProfile(handle);
  useRunAhead(useDeferredValue(state.data) ? BOOKING_CODE : undefined);
  // Null until it is first opened, so that the page does not wait for its form.
  const [isFollowOpen, setFollowOpen] = useState<boolean | null>(null);
  // Beneath this screen a client would find only the instructors' sign-in.
  const isSignedIn = useContext(AccountContext) !== null;
  return (
    <Screen
      title={route.params.at}
      onBack={isSignedIn ? navigation.goBack : undefined}
      onRefresh={state.retry}
      footer={
        state.data && (
          <>
            <Button kind="outlined" label="Follow" onPress={() => setFollowOpen(true)} />
            <Button
              grow
              label="Book session"
              onPress={() => navigation.navigate('Book', { handle })}
            />
          </>
        )
      }
    >
      <Visited state={state} gone={PROFILE_GONE}>
        {(profile) => (
          <>
            <ProfileView
              profile={profile}
              onBook={(eventId) => navigation.navigate('Book', { handle, eventId })}
            />
            {isFollowOpen !== null && (
              <FollowDialog
                profile={profile}
                visible={isFollowOpen}
                onClose={() => setFollowOpen(false)}
              />
            )}
          </>
        )}
      </Visited>
    </Screen>
  );
}
