import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { TOUCH_TARGET } from '../../theme/metrics';
import { IconButton } from '../common/IconButton';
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
      contentStyle={{ paddingRight: TOUCH_TARGET }}
      trailing={
        <IconButton
          icon={isShown ? 'hide' : 'show'}
          label={isShown ? 'Hide what is typed' : 'Show what is typed'}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
