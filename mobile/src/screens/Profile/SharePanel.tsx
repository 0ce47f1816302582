import { shareLinkOf } from '@classbook/core/bookings/profile';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { ProblemText } from '../../components/common/ProblemText';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { useProfileSetup } from '../../data/profile';
import { copyText } from '../../device/clipboard';
import { shareLink } from '../../device/shareLink';
import { announce } from '../../hooks/announcements';
import { useAction } from '../../hooks/useAction';
import { radius, space } from '../../theme/metrics';

const sayCopied = (): void => announce({ message: 'Link copied' });

const LinkCard = memo(function LinkCard({ link }: { link: string }): ReactElement {
  const { run, problem } = useAction();
  const share = (): Promise<unknown> =>
    shareLink(link).then((way) => way === 'copied' && sayCopied());
  return (
    <Card style={styles.card}>
      <View role="img" aria-label="QR code of your link" style={styles.code}>
        <QRCode value={link} size={200} />
      </View>
      <Text selectable tone="secondary" style={styles.link}>
        {link}
      </Text>
      <Button label="Share link" onPress={() => void run(share)} />
      <Button
        kind="outlined"
        label="Copy link"
        onPress={() => void run(() => copyText(link).then(sayCopied))}
      />
      <ProblemText problem={problem} />
    </Card>
  );
});

export function SharePanel({ onEdit }: { onEdit: () => void }): ReactElement {
  const { published, handle } = useAccount();
  const setup = useProfileSetup();
  if (!published || !handle) {
    return (
      <EmptyState
        icon="lock"
        title="Your profile is private"
        hint="Choose a handle, switch on Published and save. Then you get a link and a QR code."
        action={{ label: 'Edit profile', onPress: onEdit }}
      />
    );
  }
  return (
    <Loaded state={setup}>
      {({ publicUrl }) => <LinkCard link={shareLinkOf(publicUrl, handle)} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  // Scanners need a white margin, in dark mode too.
  code: {
    alignSelf: 'center',
    padding: space.xl,
    borderRadius: radius.button,
    backgroundColor: 'white',
  },
  link: { textAlign: 'center' },
});
