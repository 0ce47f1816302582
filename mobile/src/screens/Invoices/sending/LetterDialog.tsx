import { sendInputSchema } from '@classbook/core/invoices/inputs';
import type { Invoice } from '@classbook/core/invoices/invoice';
import {
  copyProblemOf,
  invoiceFileName,
  invoiceLetter,
  reminderLetter,
} from '@classbook/core/invoices/letters';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { MenuRow } from '../../../components/common/MenuRow';
import { Text } from '../../../components/common/Text';
import { EmailField } from '../../../components/form/EmailField';
import { TextField } from '../../../components/form/TextField';
import { FormDialog } from '../../../components/invoices/FormDialog';
import { useAccount } from '../../../data/account';
import { dispatch, type Purpose } from '../../../data/invoiceSending';
import { describeProblem } from '../../../data/problems';
import { shareText } from '../../../device/shareText';
import { announce } from '../../../hooks/announcements';
import { useFormSave } from '../../../hooks/useFormSave';
import { ConfirmAddress } from '../../Account/ConfirmAddress';

const schema = sendInputSchema.omit({ via: true }).required();

interface Props {
  purpose: Purpose;
  invoice: Invoice;
  shareInvoice: (invoice: Invoice) => Promise<void>;
  onClose: () => void;
}

/** The words that go with an invoice or a reminder, and the choice of how it goes. */
export function LetterDialog({ purpose, invoice, shareInvoice, onClose }: Props): ReactElement {
  const { canMail, emailConfirmed, email } = useAccount();
  const mayMail = canMail && emailConfirmed;
  const isReminder = purpose === 'remind';
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      to: invoice.recipient.to,
      ...(isReminder ? reminderLetter(invoice) : invoiceLetter(invoice)),
    },
  });
  const { control } = form;
  const { submit: mail } = useFormSave(
    form,
    async (letter) => {
      const sent = await dispatch(purpose, invoice, { via: 'email', ...letter });
      const message = `${isReminder ? 'Reminder' : invoice.number} e-mailed to ${letter.to}`;
      announce({ message: copyProblemOf(sent) ?? message });
    },
    onClose,
  );
  const [isSharing, setSharing] = useState(false);

  async function shareReminder(): Promise<void> {
    const outcome = await shareText(form.getValues('subject'), form.getValues('message'));
    if (outcome === 'dismissed') return;
    await dispatch('remind', invoice, { via: 'share' });
    if (outcome === 'copied') announce({ message: 'Reminder copied, ready to paste' });
    onClose();
  }

  async function share(): Promise<void> {
    if (isSharing || form.formState.isSubmitting) return;
    setSharing(true);
    form.clearErrors();
    try {
      await (isReminder ? shareReminder() : shareInvoice(invoice).then(onClose));
    } catch (error) {
      form.setError('root', { message: describeProblem(error).message });
    }
    setSharing(false);
  }

  const shareLabel = isReminder ? 'Share reminder' : 'Share PDF';
  const { isDirty, isSubmitting, errors } = form.formState;
  const { cc } = invoice.recipient;
  return (
    <FormDialog
      title={isReminder ? `Remind ${invoice.payerName}` : `Send ${invoice.number}`}
      form={{ isDirty, errors, isSubmitting: isSubmitting || isSharing }}
      submitLabel={mayMail ? 'Send e-mail' : shareLabel}
      onSubmit={mayMail ? mail : share}
      onClose={onClose}
    >
      {mayMail && (
        <>
          <MenuRow
            icon="share"
            label={shareLabel}
            detail="With another app, instead of this e-mail"
            onPress={() => void share()}
          />
          <EmailField control={control} name="to" label="To" hint={cc && `With a copy to ${cc}`} />
          <TextField control={control} name="subject" label="Subject" />
        </>
      )}
      {(mayMail || isReminder) && (
        <TextField
          control={control}
          name="message"
          label="Message"
          multiline
          contentStyle={styles.letter}
        />
      )}
      {mayMail && (
        <Text variant="caption" tone="secondary">
          {invoiceFileName(invoice)} is attached. Replies go to {email}.
        </Text>
      )}
      {canMail && <ConfirmAddress />}
    </FormDialog>
  );
}

const styles = StyleSheet.create({
  letter: { minHeight: 200 },
});
