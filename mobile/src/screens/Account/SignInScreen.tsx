import { signInSchema, signUpSchema, type SignIn } from '@classbook/core/account/credentials';
import type { Errand, LinkDelivery } from '@classbook/core/account/links';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { EmailField } from '../../components/form/EmailField';
import { PasswordField } from '../../components/form/PasswordField';
import { signIn, signUp } from '../../data/auth';
import { askForSignInLink } from '../../data/credentials';
import { useAction } from '../../hooks/useAction';
import { LinkSender } from './LinkSender';
import { Logo } from './Logo';
import { WelcomePage } from './WelcomePage';

export function SignInScreen(): ReactElement {
  const [isNew, setIsNew] = useState(false);
  const { run, busy, problem } = useAction();
  const { control, handleSubmit, setFocus, setError, trigger, getValues, clearErrors } =
    useForm<SignIn>({
      // Not before it is needed, so that the page opens without building its schemas.
      resolver: (...typed) => zodResolver(signInSchema)(...typed),
      defaultValues: { email: '', password: '' },
    });

  const enter = handleSubmit((credentials) => {
    setIsNew(false);
    return run(() => signIn(credentials));
  });

  const createAccount = handleSubmit(async (credentials) => {
    // The two buttons share their fields, and only a new password has a least length.
    const [issue] = signUpSchema.safeParse(credentials).error?.issues ?? [];
    if (issue) return setError('password', { message: issue.message }, { shouldFocus: true });
    setIsNew(true);
    await run(() => signUp(credentials));
  });

  async function askForLink(errand?: Errand): Promise<LinkDelivery | undefined> {
    clearErrors('password');
    if (!(await trigger('email', { shouldFocus: true }))) return undefined;
    return askForSignInLink({ email: getValues('email'), errand });
  }

  return (
    <WelcomePage
      picture={<Logo />}
      title="Classbook"
      text="Every studio’s classes in one calendar, with the invoices and income that follow from them."
    >
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        autoComplete="email"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        hint="For a new account, choose 8 characters or more."
        returnKeyType="go"
        onSubmitEditing={() => void enter()}
      />
      {problem !== null && <Notice message={problem} />}
      <Button label="Sign in" busy={busy && !isNew} onPress={enter} />
      <Button kind="outlined" label="Create account" busy={busy && isNew} onPress={createAccount} />
      <View>
        <LinkSender kind="text" label="E-mail me a link instead" send={() => askForLink()} />
        <LinkSender kind="text" label="Forgotten password" send={() => askForLink('password')} />
      </View>
    </WelcomePage>
  );
}
