import type { PublicClass, PublicEvent, PublicProfile } from '@classbook/core/bookings/profile';
import {
  CARDS_OFF,
  formatPrice,
  formatWhen,
  formatZoneTime,
  PRIVATE_SESSION,
} from '@classbook/core/bookings/wording';
import { SEATS_HELD } from '@classbook/core/events/event';
import { formatDuration } from '@classbook/core/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EdgeRow } from '../../components/common/EdgeRow';
import { HeadlineCard } from '../../components/common/HeadlineCard';
import { RowSection } from '../../components/common/RowSection';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { uses24Hours } from '../../device/locale';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { Avatar } from './Avatar';
import { PublicEventCard } from './PublicEventCard';

export function SessionCard({ profile }: { profile: PublicProfile }): ReactElement {
  const { session, currency, displayName } = profile;
  return (
    <Card style={styles.lines}>
      <Text variant="heading">{PRIVATE_SESSION}</Text>
      <Text tone="secondary">
        {formatDuration(session.minutes)} · {formatPrice(session, currency, displayName)}
      </Text>
    </Card>
  );
}

interface Props {
  profile: PublicProfile;
  /** Left out in the instructor's preview. */
  onBook?: (eventId: string) => void;
}

export function ProfileView({ profile, onBook }: Props): ReactElement {
  const { colours } = useTheme();
  const isPainted = useAfterFirstPaint();
  const { displayName, bio, disciplines, classes, events, timeZone } = profile;
  const zone = formatZoneTime(timeZone);

  function classRow(item: PublicClass, index: number): ReactElement {
    const when = formatWhen(item, timeZone, uses24Hours);
    const where = [item.studioName, item.discipline].filter(Boolean).join(' · ');
    return (
      <EdgeRow key={index} colour={colours.accent} label={`${item.title}, ${when}, ${where}`}>
        <View style={styles.words}>
          <Text variant="heading">{item.title}</Text>
          <Text tone="secondary">{when}</Text>
          <Text variant="caption" tone="faint">
            {where}
          </Text>
        </View>
      </EdgeRow>
    );
  }

  function eventCard(event: PublicEvent): ReactElement {
    const obstacle = !event.bookable ? CARDS_OFF : event.seatsLeft === 0 && SEATS_HELD;
    return (
      <PublicEventCard key={event.id} profile={profile} event={event}>
        {event.soldOut ? null : obstacle ? (
          <Text variant="caption" tone="secondary">
            {obstacle}
          </Text>
        ) : (
          onBook && <Button kind="outlined" label="Book a seat" onPress={() => onBook(event.id)} />
        )}
      </PublicEventCard>
    );
  }

  return (
    <>
      <HeadlineCard>
        <View style={styles.who}>
          <Avatar name={displayName} photoUrl={profile.photoUrl} />
          <Text variant="title" style={styles.name}>
            {displayName}
          </Text>
        </View>
        {disciplines.length > 0 && (
          <Text variant="label" tone="secondary">
            {disciplines.join(' · ')}
          </Text>
        )}
        {bio ? <Text>{bio}</Text> : null}
      </HeadlineCard>
      {profile.slots.length > 0 && <SessionCard profile={profile} />}
      <RowSection title="Events" detail={zone} items={events} rowOf={eventCard} first={5} />
      <RowSection
        title="Upcoming classes"
        detail={zone}
        // Events push them off the first screen.
        items={isPainted || events.length === 0 ? classes : []}
        rowOf={classRow}
        first={10}
      />
      {classes.length === 0 && (
        <>
          <SectionLabel title="Upcoming classes" />
          <Text tone="secondary">No public classes are listed yet.</Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  who: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.md },
  name: { flexShrink: 1, maxWidth: '100%' },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: 2 },
  lines: { gap: 2 },
});
