import type { Follower } from '@classbook/core/bookings/profile';
import { formatDate } from '@classbook/core/time/format';
import { dayOf } from '@classbook/core/time/zones';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Notice } from '../../components/common/Notice';
import { RowSection } from '../../components/common/RowSection';
import { Screen } from '../../components/common/Screen';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { useFollowers } from '../../data/profile';
import type { ScreenProps } from '../../navigation/routes';
import { ConfirmAddress } from '../Account/ConfirmAddress';

export function FollowersScreen({ navigation }: ScreenProps<'Followers'>): ReactElement {
  const state = useFollowers();
  const { timeZone, canMail } = useAccount();

  function sectionOf(title: string, followers: Follower[]): ReactElement {
    const rowOf = ({ id, email, createdAt }: Follower): ReactElement => (
      <Card key={id} style={styles.row}>
        <Text selectable>{email}</Text>
        <Text variant="caption" tone="faint">
          Since {formatDate(dayOf(createdAt, timeZone))}
        </Text>
      </Card>
    );
    return (
      <RowSection title={title} detail={String(followers.length)} items={followers} rowOf={rowOf} />
    );
  }

  return (
    <Screen
      title="Followers"
      help="Followers get one e-mail when you publish an event, once they have confirmed their address. Each can unsubscribe from any of those e-mails."
      onBack={navigation.goBack}
      onRefresh={state.retry}
    >
      {canMail ? (
        <ConfirmAddress />
      ) : (
        <Notice message="This server sends no e-mail, so followers get no news from it." />
      )}
      <Loaded state={state}>
        {(followers) => (
          <>
            {followers.length === 0 && (
              <EmptyState
                icon="people"
                title="No followers yet"
                hint="Share your profile, and clients can follow you from it."
                action={{
                  label: 'Open your profile',
                  onPress: () => navigation.navigate('ProfileEditor'),
                }}
              />
            )}
            {sectionOf(
              'Following',
              followers.filter(({ confirmed }) => confirmed),
            )}
            {sectionOf(
              'Yet to confirm',
              followers.filter(({ confirmed }) => !confirmed),
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { gap: 2 } });
