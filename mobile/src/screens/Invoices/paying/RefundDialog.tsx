import type { Invoice } from '@classbook/core/invoices/invoice';
import type { ReactElement } from 'react';
import { Text } from '../../../components/common/Text';
import { FormDialog } from '../../../components/invoices/FormDialog';
import { refundCredit } from '../../../data/payments';
import { RemittanceFields } from './RemittanceFields';
import { useRemittance } from './useRemittance';

interface Props {
  invoice: Invoice;
  onClose: () => void;
}

export function RefundDialog({ invoice, onClose }: Props): ReactElement {
  const { form, submit } = useRemittance(
    invoice.credit,
    async (remittance) => void (await refundCredit(invoice.id, remittance)),
    onClose,
  );
  return (
    <FormDialog
      title={`Refund to ${invoice.payerName}`}
      form={form.formState}
      submitLabel="Save refund"
      onSubmit={submit}
      onClose={onClose}
    >
      <Text tone="secondary">Record what you have paid back. Classbook moves no money.</Text>
      <RemittanceFields form={form} dateLabel="Refunded on" />
    </FormDialog>
  );
}
