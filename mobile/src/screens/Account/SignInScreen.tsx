import { signInSchema, signUpSchema } from '@classbook/core/account/credentials';
import { zodResolver } from '@hookform/resolvers/zod';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { TextField } from '../../components/form/TextField';
import { signIn, signUp } from '../../data/auth';
import { useAction } from '../../hooks/useAction';
import { WelcomePage } from './WelcomePage';

const LOGO: number = require('../../../assets/splash.png');
const newAccountSchema = signUpSchema.omit({ timeZone: true });

export function SignInScreen(): ReactElement {
  const [showsPassword, setShowsPassword] = useState(false);
  const [isNew, setIsNew] = useState(false);
  const { run, busy, problem } = useAction();
  const { control, handleSubmit, setFocus, setError } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });

  const enter = handleSubmit((credentials) => {
    setIsNew(false);
    return run(() => signIn(credentials));
  });

  const createAccount = handleSubmit(async (credentials) => {
    // The two buttons share their fields, and only a new password has a least length.
    const [issue] = newAccountSchema.safeParse(credentials).error?.issues ?? [];
    if (issue) return setError('password', { message: issue.message }, { shouldFocus: true });
    setIsNew(true);
    await run(() => signUp(credentials));
  });

  return (
    <WelcomePage
      picture={<Image source={LOGO} alt="" style={styles.logo} />}
      title="Classbook"
      text="Every studio’s classes in one calendar, with the invoices and income that follow from them."
    >
      <TextField
        control={control}
        name="email"
        label="E-mail"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <TextField
        control={control}
        name="password"
        label="Password"
        hint="For a new account, choose 8 characters or more."
        secureTextEntry={!showsPassword}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void enter()}
        right={
          <TextInput.Icon
            icon={showsPassword ? 'hide' : 'show'}
            size={28}
            accessibilityLabel={showsPassword ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        }
      />
      {problem !== null && <Notice message={problem} />}
      <Button label="Sign in" busy={busy && !isNew} onPress={enter} />
      <Button kind="outlined" label="Create account" busy={busy && isNew} onPress={createAccount} />
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  logo: { width: 104, height: 104 },
});
