import { sumBy } from '@classbook/core/collections';
import type { InvoiceSummary } from '@classbook/core/invoices/invoice';
import { toHundredths } from '@classbook/core/money/amount';
import { formatMoney } from '@classbook/core/money/currency';
import { countOf } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { ActionFooter } from '../../../components/invoices/ActionFooter';
import { Ledger } from '../../../components/invoices/Ledger';
import { useAccount } from '../../../data/account';
import { useNavigate } from '../../../navigation/routes';
import type { Attempt } from './DraftStep';
import { ReviewRow } from './ReviewRow';
import { useSendAll } from './useSendAll';

interface Props {
  help: string;
  invoices: InvoiceSummary[];
  undrafted: Attempt[];
  onDraftAgain: () => void;
}

export function SendStep({ help, invoices, undrafted, onDraftAgain }: Props): ReactElement {
  const { currency, canMail } = useAccount();
  const navigation = useNavigate();
  const drafts = invoices.filter(({ status }) => status === 'draft');
  const sending = useSendAll(drafts);
  const { ticked, progress, busy } = sending;
  const total = formatMoney(
    sumBy(invoices, (each) => toHundredths(each.total)),
    currency,
  );
  const isIdle = ticked.length === 0;

  const footer = (
    <ActionFooter problem={sending.problem}>
      {drafts.length === 0 ? (
        <Button grow label="Done" onPress={navigation.goBack} />
      ) : (
        <>
          <Button
            grow={!canMail}
            kind={canMail ? 'outlined' : 'main'}
            label="Share next"
            disabled={isIdle || busy}
            onPress={sending.shareNext}
          />
          {canMail && (
            <Button
              grow
              label={progress ? `Sending ${progress}` : `E-mail ${ticked.length}`}
              busy={busy}
              disabled={isIdle && !busy}
              onPress={sending.mailAll}
            />
          )}
        </>
      )}
    </ActionFooter>
  );

  return (
    <Screen title="Month end" help={help} onBack={navigation.goBack} footer={footer}>
      {drafts.length === 0 && invoices.length > 0 && (
        <EmptyState
          icon="done"
          title={`${countOf(invoices.length, 'invoice')} sent`}
          hint={`${total} in all. Record each payment from the Invoices tab when it arrives.`}
        />
      )}
      {undrafted.map(({ id, payerName, failure = '' }) => (
        <Notice
          key={id}
          message={`${payerName} was not drafted. ${failure}`}
          action={{ label: 'Try again', onPress: onDraftAgain }}
        />
      ))}
      <Ledger title={drafts.length > 0 ? 'Check and send' : 'Sent'} detail={total} items={invoices}>
        {(invoice) => (
          <ReviewRow
            key={invoice.id}
            summary={invoice}
            failure={sending.failures.get(invoice.id)}
            ticks={sending.ticks}
          />
        )}
      </Ledger>
      {sending.dialogs}
    </Screen>
  );
}
