import type { Invoice } from '@classbook/core/invoices/invoice';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { DateField } from '../../../components/form/DateField';
import { EmailField } from '../../../components/form/EmailField';
import { FieldPair } from '../../../components/form/FieldPair';
import { FormSection } from '../../../components/form/FormSection';
import { TextField } from '../../../components/form/TextField';
import type { Details } from './amendment';

interface Props {
  invoice: Invoice;
  control: Control<Details>;
}

export function AmendDetails({ invoice, control }: Props): ReactElement {
  const isDraft = invoice.status === 'draft';
  return (
    <>
      <FormSection title="Details">
        <FieldPair>
          <DateField
            control={control}
            name="issueDate"
            label="Issue date"
            placeholder="When sent"
            clearLabel={isDraft ? 'When sent' : undefined}
          />
          <DateField
            control={control}
            name="dueDate"
            label="Due date"
            placeholder="Their terms"
            clearLabel={isDraft ? 'Their terms' : undefined}
          />
        </FieldPair>
        <TextField control={control} name="reference" label="Reference or PO number" />
        <TextField control={control} name="note" label="Note on the invoice" multiline />
      </FormSection>
      {invoice.studioId === null && (
        <FormSection title="Client">
          <TextField control={control} name="clientName" label="Name" />
          <EmailField control={control} name="clientEmail" label="E-mail" />
          <TextField
            control={control}
            name="clientAddress"
            label="Address"
            hint="Remembered for their next invoice."
            multiline
          />
        </FormSection>
      )}
    </>
  );
}
