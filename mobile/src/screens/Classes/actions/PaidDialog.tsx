import { formatMoney } from '@classbook/core/money/currency';
import type { Session } from '@classbook/core/sessions/session';
import { daySchema } from '@classbook/core/time/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Text } from '../../../components/common/Text';
import { DateField } from '../../../components/form/DateField';
import { useAccount } from '../../../data/account';
import { useToday } from '../../../device/clock';
import { ChangeDialog } from './ChangeDialog';
import { savePatch } from './savePatch';
import { submitted } from './submitted';

interface Props {
  session: Session;
  onClose: () => void;
  onDone?: () => void;
}

export function PaidDialog({ session, ...closing }: Props): ReactElement {
  const { currency } = useAccount();
  const today = useToday();
  const paidDirectlyOn = daySchema.refine((day) => day <= today, 'Choose today or an earlier day.');
  const form = useForm({
    resolver: zodResolver(z.object({ paidDirectlyOn })),
    defaultValues: { paidDirectlyOn: today },
  });
  return (
    <ChangeDialog
      title="Paid without an invoice?"
      sessions={[session]}
      confirmLabel="Mark paid"
      closeLabel="Close"
      onConfirm={() => submitted(form, (patch) => savePatch('marked paid', [session], patch))}
      {...closing}
    >
      <Text tone="secondary">
        For cash, payroll or another system.{' '}
        {formatMoney(session.cancellationFee ?? session.rate, currency)} counts as paid and will not
        be invoiced.
      </Text>
      <DateField control={form.control} name="paidDirectlyOn" label="Paid on" />
    </ChangeDialog>
  );
}
