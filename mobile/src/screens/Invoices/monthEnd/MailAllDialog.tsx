import { optionalEmailSchema, paragraph } from '@classbook/core/fields';
import type { Invoice } from '@classbook/core/invoices/invoice';
import { invoiceLetter } from '@classbook/core/invoices/letters';
import { countOf } from '@classbook/core/words';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '../../../components/common/Button';
import { Dialog } from '../../../components/common/Dialog';
import { Text } from '../../../components/common/Text';
import { EmailField } from '../../../components/form/EmailField';
import { TextField } from '../../../components/form/TextField';
import { AmountLine } from '../../../components/invoices/AmountLine';
import { FormDialog } from '../../../components/invoices/FormDialog';
import { useAccount } from '../../../data/account';
import { ConfirmAddress } from '../../Account/ConfirmAddress';

export interface Envelope {
  invoice: Invoice;
  to: string;
  message: string;
}

const schema = z.object({ postscript: paragraph(2000), addresses: z.array(optionalEmailSchema) });

interface Props {
  invoices: Invoice[];
  postscript: string;
  onSend: (envelopes: Envelope[], postscript: string) => void;
  onClose: () => void;
}

export function MailAllDialog({ invoices, postscript, onSend, onClose }: Props): ReactElement {
  const { emailConfirmed, email } = useAccount();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { postscript, addresses: invoices.map(({ recipient }) => recipient.to) },
  });
  const count = useWatch({ control, name: 'addresses' }).filter((to) => to.trim()).length;

  const send = handleSubmit((typed) => {
    const envelopes = invoices.map((invoice, index) => ({
      invoice,
      to: typed.addresses[index] ?? '',
      message: invoiceLetter(invoice, typed.postscript).message,
    }));
    if (count > 0) onSend(envelopes, typed.postscript);
    else setError('root', { message: 'Enter an address, or share the invoices instead.' });
  });

  if (!emailConfirmed) {
    return (
      <Dialog
        visible
        title="Confirm your address"
        onClose={onClose}
        actions={<Button kind="text" label="Close" onPress={onClose} />}
      >
        <ConfirmAddress />
        <Text tone="secondary">Your drafts will wait here. You can share them meanwhile.</Text>
      </Dialog>
    );
  }
  return (
    <FormDialog
      title="Send by e-mail"
      form={formState}
      submitLabel={`Send ${countOf(count, 'e-mail')}`}
      onSubmit={send}
      onClose={onClose}
    >
      <Text tone="secondary">
        Each gets its PDF and a short message with the total and due date. Replies go to {email}.
      </Text>
      {invoices.map(({ id, payerName, recipient: { to, cc } }, index) =>
        to ? (
          <AmountLine key={id} title={payerName} detail={cc ? `${to}, copy to ${cc}` : to} />
        ) : (
          <EmailField
            key={id}
            control={control}
            name={`addresses.${index}`}
            label={`E-mail for ${payerName}`}
            hint="Leave it blank to share this one instead."
          />
        ),
      )}
      <TextField
        control={control}
        name="postscript"
        label="Add to each message (optional)"
        multiline
      />
    </FormDialog>
  );
}
