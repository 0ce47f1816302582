import { initialsOf } from '@classbook/core/words';
import { CommonActions } from '@react-navigation/native';
import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from '../../components/common/Divider';
import { HeadlineCard } from '../../components/common/HeadlineCard';
import { Icon } from '../../components/common/Icon';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { FormSection } from '../../components/form/FormSection';
import { useAccount } from '../../data/account';
import { useNavigate } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { SignOutDialog } from './SignOutDialog';

const GROUPS = [
  {
    title: 'Teaching',
    rows: [
      {
        screen: 'Studios',
        icon: 'studio',
        label: 'Studios',
        detail: 'Colours, rates and class history',
      },
      {
        screen: 'TimeOff',
        icon: 'timeOff',
        label: 'Time off',
        detail: 'Cancel or restore a stretch of classes',
      },
      {
        screen: 'ImportCalendar',
        icon: 'upload',
        label: 'Import a calendar',
        detail: 'From Google, Apple or Outlook',
      },
      {
        screen: 'CalendarFeed',
        icon: 'link',
        label: 'Calendar link',
        detail: 'See your classes in any calendar app',
      },
    ],
  },
  {
    title: 'Clients',
    rows: [
      {
        screen: 'ProfileEditor',
        icon: 'profile',
        label: 'Public profile',
        detail: 'Your page, link and QR code',
      },
      { screen: 'Events', icon: 'event', label: 'Events', detail: 'Tickets and attendees' },
      {
        screen: 'Bookings',
        icon: 'booking',
        label: 'Session bookings',
        detail: 'Private sessions booked online',
      },
      {
        screen: 'Followers',
        icon: 'people',
        label: 'Followers',
        detail: 'Who hears about new events',
      },
    ],
  },
] as const;

export function MoreScreen(): ReactElement {
  const { colours } = useTheme();
  const { displayName, email } = useAccount();
  const navigation = useNavigate();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <Screen
      title="More"
      help="Everything that you set up once and return to now and then: your studios, other calendars, your public page and your account."
    >
      <HeadlineCard>
        <View style={styles.person}>
          <View aria-hidden style={[styles.disc, { backgroundColor: colours.accent }]}>
            {displayName ? (
              <Text variant="heading" tone="onAccent">
                {initialsOf(displayName)}
              </Text>
            ) : (
              <Icon name="user" colour={colours.onAccent} />
            )}
          </View>
          <View style={styles.names}>
            <Text variant="heading">{displayName || 'Your account'}</Text>
            <Text variant="caption" tone="secondary">
              {email}
            </Text>
          </View>
        </View>
      </HeadlineCard>
      {GROUPS.map(({ title, rows }) => (
        <FormSection key={title} title={title}>
          {rows.map(({ screen, ...row }, index) => (
            <Fragment key={screen}>
              {index > 0 && <Divider />}
              <MenuRow
                {...row}
                onPress={() => navigation.dispatch(CommonActions.navigate(screen))}
              />
            </Fragment>
          ))}
        </FormSection>
      ))}
      <FormSection title="Account">
        <MenuRow
          icon="settings"
          label="Settings"
          detail="Business details, reminders and your data"
          onPress={() => navigation.navigate('Settings')}
        />
        <Divider />
        <MenuRow
          icon="sync"
          label="Sync"
          detail="See if any changes are waiting"
          onPress={() => navigation.navigate('Sync')}
        />
        <Divider />
        <MenuRow icon="signOut" label="Sign out" onPress={() => setIsLeaving(true)} />
      </FormSection>
      {isLeaving && <SignOutDialog onClose={() => setIsLeaving(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { width: 52, height: 52, borderRadius: 26, alignItems: 'center', justifyContent: 'center' },
  names: { flex: 1 },
});
