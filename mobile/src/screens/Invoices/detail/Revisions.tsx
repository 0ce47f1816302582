import type { Invoice } from '@classbook/core/invoices/invoice';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/common/Icon';
import { Ledger } from '../../../components/invoices/Ledger';
import { PressableLine } from '../../../components/invoices/PressableLine';

interface Props {
  invoice: Invoice;
  onOpen: (revision: number) => void;
}

/** Newest first, each with what it changed and its PDF as it was issued. */
export function Revisions({ invoice, onOpen }: Props): ReactElement | null {
  if (invoice.revision === 1) return null;
  const amendments = invoice.history.filter(({ kind }) => kind === 'amended');
  const changesIn = new Map(amendments.map(({ revision, changes }) => [revision, changes]));
  const newestFirst = Array.from(
    { length: invoice.revision },
    (_, back) => invoice.revision - back,
  );
  return (
    <Ledger title="Revisions" items={newestFirst}>
      {(revision) => (
        <PressableLine
          key={revision}
          verb="Open the PDF of"
          title={`Revision ${revision}${revision === invoice.revision ? ' (current)' : ''}`}
          detail={revision === 1 ? 'As first sent' : changesIn.get(revision)?.join('\n')}
          action={<Icon name="document" />}
          onPress={() => onOpen(revision)}
        />
      )}
    </Ledger>
  );
}
