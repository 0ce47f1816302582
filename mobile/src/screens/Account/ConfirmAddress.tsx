import type { ReactElement } from 'react';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { askForConfirmationLink } from '../../data/credentials';
import { LinkSender } from './LinkSender';

/** Offers to confirm her address. Shows nothing once it is confirmed. */
export function ConfirmAddress(): ReactElement | null {
  const { email, emailConfirmed } = useAccount();
  if (emailConfirmed) return null;
  return (
    <>
      <Text tone="secondary">
        Confirm that {email} is yours, so that Classbook can e-mail your invoices and followers for
        you.
      </Text>
      <LinkSender label="Send confirmation link" send={askForConfirmationLink} />
    </>
  );
}
