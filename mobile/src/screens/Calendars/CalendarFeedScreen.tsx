import type { FeedStatus } from '@classbook/core/imports/feed';
import type { Instant } from '@classbook/core/time/days';
import { formatClock, formatDate } from '@classbook/core/time/format';
import { wallClockOf } from '@classbook/core/time/zones';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { ConsequenceDialog } from '../../components/common/ConsequenceDialog';
import { EmptyState } from '../../components/common/EmptyState';
import { FactTable, type Fact } from '../../components/common/FactTable';
import { Loaded } from '../../components/common/Loaded';
import { ProblemText } from '../../components/common/ProblemText';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { makeFeed, revokeFeed, useFeed } from '../../data/calendars';
import { deviceZone } from '../../device/clock';
import { uses24Hours } from '../../device/locale';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { NewFeedLink } from './NewFeedLink';

function describeMoment(instant: Instant): string {
  const { day, minutes } = wallClockOf(instant, deviceZone());
  return `${formatDate(day)}, ${formatClock(minutes, uses24Hours)}`;
}

function factsOf({ createdAt, lastReadAt }: FeedStatus): Fact[] {
  return [
    { label: 'Link made', value: createdAt && describeMoment(createdAt) },
    { label: 'Last read', value: lastReadAt ? describeMoment(lastReadAt) : 'Not yet' },
    { label: 'Shows', value: 'Titles, times and studios' },
    { label: 'Hides', value: 'Rates, notes and clients' },
  ];
}

export function CalendarFeedScreen({ navigation }: ScreenProps<'CalendarFeed'>): ReactElement {
  const feed = useFeed();
  const { run, busy, problem } = useAction();
  const [url, setUrl] = useState<string | null>(null);
  const [asking, setAsking] = useState<'replace' | 'revoke' | null>(null);
  const make = async (): Promise<void> => setUrl(await makeFeed());
  const revoke = (): Promise<void> => revokeFeed().then(() => setUrl(null));

  return (
    <Screen
      title="Calendar link"
      help="A private link that shows your classes in another calendar app and keeps them up to date. It is one way: change classes here. Apple’s calendar can check every hour, while Google’s and Outlook can take a day."
      onBack={navigation.goBack}
      onRefresh={feed.retry}
    >
      {url !== null && <NewFeedLink url={url} />}
      <Loaded state={feed}>
        {(status) =>
          status.createdAt === null && url === null ? (
            <>
              <EmptyState
                icon="link"
                title="See your classes in any calendar"
                hint="Add one private link to Apple, Google or Outlook. It shows titles, times and studios, and never your rates."
              />
              <Button label="Make my link" busy={busy} onPress={() => void run(make)} />
              <ProblemText problem={problem} />
            </>
          ) : (
            <>
              {url === null && (
                <Text tone="secondary">
                  Your link is on. To keep it private it is shown only when it is made, so make a
                  new one if you need it again.
                </Text>
              )}
              <FactTable facts={factsOf(status)} />
              <Button
                label="Make a new link"
                kind="outlined"
                onPress={() => setAsking('replace')}
              />
              <Button label="Turn off the link" kind="danger" onPress={() => setAsking('revoke')} />
            </>
          )
        }
      </Loaded>
      {asking !== null && (
        <ConsequenceDialog
          title={asking === 'replace' ? 'Make a new link?' : 'Turn off the link?'}
          consequence="The present link stops working at once. Calendars that use it will no longer be updated."
          confirmLabel={asking === 'replace' ? 'Replace' : 'Turn off'}
          onConfirm={asking === 'replace' ? make : revoke}
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}
