import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { useAccount } from '../../data/account';
import { askForConfirmationLink, confirmAddress } from '../../data/credentials';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { LinkSender } from './LinkSender';
import { Logo } from './Logo';
import { WelcomePage } from './WelcomePage';

export function ConfirmAddressScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmAddress'>): ReactElement {
  const { email, emailConfirmed } = useAccount();
  const { run, busy, problem } = useAction();
  if (emailConfirmed) {
    return (
      <WelcomePage
        picture={<Logo />}
        title="Address confirmed"
        text={`Replies to your invoices will go to ${email}.`}
      >
        <Button label="Done" onPress={navigation.goBack} />
      </WelcomePage>
    );
  }
  const confirm = (): void => void run(() => confirmAddress(route.params?.token ?? ''));
  return (
    <WelcomePage picture={<Logo />} title="Confirm your address" text={email}>
      {problem !== null && <Notice message={problem} />}
      <Button label="Confirm" busy={busy} onPress={confirm} />
      {problem !== null && <LinkSender label="Send a new link" send={askForConfirmationLink} />}
      <Button kind="text" label="Not now" onPress={navigation.goBack} />
    </WelcomePage>
  );
}
