import type { Invoice } from '@classbook/core/invoices/invoice';
import { formatDate } from '@classbook/core/time/format';
import { countOf } from '@classbook/core/words';
import { memo, type ReactElement } from 'react';
import { FactTable } from '../../../components/common/FactTable';
import { AmountLine } from '../../../components/invoices/AmountLine';
import { Ledger } from '../../../components/invoices/Ledger';
import { PressableLine } from '../../../components/invoices/PressableLine';
import { useNavigate } from '../../../navigation/routes';
import { wordsFor } from '../lineWords';

function Facts({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useNavigate();
  const { payer, recipient, status, lines } = invoice;
  const changes = new Map(invoice.classChanges.map(({ sessionId, kind }) => [sessionId, kind]));
  const joined = (...parts: string[]): string => parts.filter(Boolean).join('\n');
  const facts = [
    { label: 'Bill to', value: joined(payer.name, payer.address, recipient.to) },
    { label: 'Copy to', value: recipient.cc },
    { label: status === 'draft' ? 'Dated' : 'Issued', value: formatDate(invoice.issueDate) },
    { label: 'Due', value: status === 'void' ? '' : formatDate(invoice.dueDate) },
    { label: 'Reference', value: joined(invoice.reference, payer.reference) },
    { label: 'Note', value: invoice.note },
  ];
  return (
    <>
      <FactTable facts={facts.filter(({ value }) => value !== '')} />
      <Ledger title="Lines" detail={countOf(lines.length, 'line')} items={lines}>
        {(line) => {
          const { id, sessionId } = line;
          const words = wordsFor(line, invoice.currency);
          const change = changes.get(sessionId ?? '');
          const flag = change && {
            detail: `${words.detail} · since ${change}`,
            detailTone: 'owed' as const,
          };
          return sessionId === null || change === 'deleted' ? (
            <AmountLine key={id} {...words} {...flag} />
          ) : (
            <PressableLine
              key={id}
              verb="Open"
              {...words}
              {...flag}
              onPress={() => navigation.push('ClassDetail', { id: sessionId })}
            />
          );
        }}
      </Ledger>
    </>
  );
}

export const InvoiceFacts = memo(Facts);
