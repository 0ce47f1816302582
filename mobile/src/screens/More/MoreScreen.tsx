import { initialsOf } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '../../components/common/Card';
import { HeadlineCard } from '../../components/common/HeadlineCard';
import { Icon } from '../../components/common/Icon';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { useNavigate } from '../../navigation/routes';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { SignOutDialog } from './SignOutDialog';

export function MoreScreen(): ReactElement {
  const { colours } = useTheme();
  const { displayName, email } = useAccount();
  const navigation = useNavigate();
  const [isLeaving, setIsLeaving] = useState(false);
  return (
    <Screen title="More">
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
      <SectionLabel title="Teaching" />
      <Card>
        <MenuRow
          icon="studio"
          label="Studios"
          detail="Colours, rates and class history"
          onPress={() => navigation.navigate('Studios')}
        />
      </Card>
      <SectionLabel title="Account" />
      <Card>
        <MenuRow
          icon="settings"
          label="Settings"
          detail="Your name, currency and business details"
          onPress={() => navigation.navigate('Settings')}
        />
        <Divider />
        <MenuRow icon="signOut" label="Sign out" onPress={() => setIsLeaving(true)} />
      </Card>
      {isLeaving && <SignOutDialog onClose={() => setIsLeaving(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  person: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  disc: { width: 52, height: 52, borderRadius: 26, alignItems: 'center', justifyContent: 'center' },
  names: { flex: 1 },
});
