import { errandSchema } from '@classbook/core/account/links';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { signInByLink } from '../../data/auth';
import { APP_SCHEME, LINK_ROOT } from '../../device/addresses';
import { useAction } from '../../hooks/useAction';
import { landAfterSignIn } from '../../navigation/landing';
import type { ScreenProps } from '../../navigation/routes';
import { Logo } from './Logo';
import { WelcomePage } from './WelcomePage';

const SCREEN_FOR = { password: 'Password', delete: 'DeleteAccount' } as const;

/** Only the press spends the link, since mail scanners open every link that they see. */
export function SignInLinkScreen({ navigation, route }: ScreenProps<'SignInLink'>): ReactElement {
  const token = route.params?.token ?? '';
  const { run, busy, problem } = useAction();

  function enter(): void {
    const errand = errandSchema.safeParse(route.params?.errand).data;
    void run(() => signInByLink(token, () => landAfterSignIn(errand && SCREEN_FOR[errand])));
  }
  const query = `token=${encodeURIComponent(token)}&errand=${encodeURIComponent(route.params?.errand ?? '')}`;

  return (
    <WelcomePage picture={<Logo />} title="Sign in to Classbook" text="This link works once.">
      {problem !== null && <Notice message={problem} />}
      <Button label="Continue" busy={busy} onPress={enter} />
      {LINK_ROOT && (
        <Button
          kind="outlined"
          label="Open in the phone app"
          onPress={() => void Linking.openURL(`${APP_SCHEME}sign-in-link?${query}`)}
        />
      )}
      {problem !== null && <Button kind="text" label="Back" onPress={navigation.goBack} />}
    </WelcomePage>
  );
}
