import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TextInput } from 'react-native-paper';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField<Values extends FieldValues, Parsed>(
  props: TextFieldProps<Values, Parsed>,
): ReactElement {
  const [isShown, setIsShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!isShown}
      autoComplete="current-password"
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <TextInput.Icon
          icon={isShown ? 'hide' : 'show'}
          size={28}
          accessibilityLabel={isShown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
