import { withClassChanges } from '@classbook/core/invoices/classChanges';
import type { Invoice } from '@classbook/core/invoices/invoice';
import { totalOf } from '@classbook/core/invoices/lines';
import { formatMoney } from '@classbook/core/money/currency';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/common/Button';
import { DiscardGuard } from '../../../components/common/DiscardGuard';
import { Screen } from '../../../components/common/Screen';
import { Text } from '../../../components/common/Text';
import { ActionFooter } from '../../../components/invoices/ActionFooter';
import { amendInvoice, changedElsewhere } from '../../../data/invoiceWrites';
import { announce } from '../../../hooks/announcements';
import { useAfterFirstPaint } from '../../../hooks/useAfterFirstPaint';
import { useFormSave } from '../../../hooks/useFormSave';
import { useNavigate } from '../../../navigation/routes';
import { AmendDetails } from './AmendDetails';
import { AmendLines } from './AmendLines';
import { detailsOf, detailsSchema, patchFor, type Details } from './amendment';

interface Props {
  invoice: Invoice;
  /** Starts with the lines of changed classes brought up to date. */
  followsClasses: boolean;
}

export function AmendForm({ invoice, followsClasses }: Props): ReactElement {
  const navigation = useNavigate();
  const isPainted = useAfterFirstPaint();
  const [lines, setLines] = useState(followsClasses ? withClassChanges(invoice) : invoice.lines);
  const form = useForm<Details>({
    resolver: zodResolver(detailsSchema),
    defaultValues: detailsOf(invoice),
  });
  const { isDirty, isSubmitting, errors } = form.formState;
  const isDraft = invoice.status === 'draft';

  const [isContested, setContested] = useState(false);

  async function save(details: Details): Promise<void> {
    const baseVersion = isContested ? undefined : invoice.version;
    try {
      const saved = await amendInvoice(invoice.id, {
        ...patchFor(invoice, details, lines),
        baseVersion,
      });
      if (!isDraft && saved.revision === invoice.revision)
        announce({ message: 'Nothing was changed' });
    } catch (error) {
      if (changedElsewhere(error)) setContested(true);
      throw error;
    }
  }

  const showInvoice = (): void => navigation.popTo('InvoiceDetail', { id: invoice.id });
  const { submit, isSaved } = useFormSave(form, save, showInvoice);
  const hasErrors = Object.keys(errors).length > 0;
  const [total, was] = [totalOf(lines), totalOf(invoice.lines)];

  const footer = (
    <ActionFooter
      problem={errors.root?.message ?? (hasErrors ? 'Check what is marked in red.' : null)}
      total={{
        caption: total === was ? 'Total' : `Was ${formatMoney(was, invoice.currency)}`,
        amount: formatMoney(total, invoice.currency),
      }}
    >
      <Button
        grow
        label={isContested ? 'Save mine anyway' : 'Save changes'}
        busy={isSubmitting}
        onPress={() => void submit()}
      />
    </ActionFooter>
  );

  return (
    <Screen title={`Amend ${invoice.number}`} onBack={navigation.goBack} footer={footer}>
      <Text tone="secondary">
        Tap a line to change or remove it.
        {!isDraft && ` Saving makes revision ${invoice.revision + 1}, under the same number.`}
      </Text>
      <AmendLines invoice={invoice} lines={lines} onChange={setLines} />
      {isPainted && <AmendDetails invoice={invoice} control={form.control} />}
      <DiscardGuard isDirty={!isSaved && (isDirty || lines !== invoice.lines)} />
    </Screen>
  );
}
