import type { Errand } from '@classbook/core/account/links';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Text } from '../../components/common/Text';
import type { FieldProps } from '../../components/form/fieldProps';
import { PasswordField } from '../../components/form/PasswordField';
import { useAccount } from '../../data/account';
import { askForSignInLink } from '../../data/credentials';
import { LinkSender } from '../Account/LinkSender';

/** The two ways to show that it is really her: her password, or a link that brings her back here. */
export function ProofFields<Values extends FieldValues, Parsed>({
  errand,
  ...field
}: FieldProps<Values, Parsed> & { errand: Errand }): ReactElement {
  const { email, hasPassword } = useAccount();
  return (
    <>
      {hasPassword ? (
        <PasswordField {...field} />
      ) : (
        <Text tone="secondary">First show that it is you, with a link sent to {email}.</Text>
      )}
      <LinkSender
        kind={hasPassword ? 'text' : 'outlined'}
        label={hasPassword ? 'Forgotten it? E-mail me a link' : 'E-mail me a link'}
        send={() => askForSignInLink({ email, errand })}
      />
    </>
  );
}
