import { indexById } from '@classbook/core/collections';
import type { Invoice, InvoiceLine } from '@classbook/core/invoices/invoice';
import { inDateOrder, lineFor } from '@classbook/core/invoices/lines';
import { formatMoney } from '@classbook/core/money/currency';
import { searchKey } from '@classbook/core/sessions/search';
import { countOf } from '@classbook/core/words';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { SearchBox } from '../../../components/common/SearchBox';
import { spokenLine, type AmountLineProps } from '../../../components/invoices/AmountLine';
import { Ledger } from '../../../components/invoices/Ledger';
import { PressableLine } from '../../../components/invoices/PressableLine';
import { useAccount } from '../../../data/account';
import { useUnbilled } from '../../../data/readyToInvoice';
import { newId } from '../../../device/newId';
import { space } from '../../../theme/metrics';
import { wordsFor } from '../lineWords';
import { LineDialog, type LineTask } from './LineDialog';

const SEARCHABLE_LINES = 30;
const NO_CLASS = { sessionId: null, correctsSessionId: null, date: null, time: null };

interface Props {
  invoice: Invoice;
  lines: InvoiceLine[];
  onChange: (lines: InvoiceLine[]) => void;
}

export const AmendLines = memo(function AmendLines({
  invoice,
  lines,
  onChange,
}: Props): ReactElement {
  const { timeZone } = useAccount();
  const { currency } = invoice;
  const billable = useUnbilled().data?.find(({ key }) => key === invoice.payerKey)?.billable;
  const [task, setTask] = useState<LineTask | null>(null);
  const [text, setText] = useState('');
  const [before, after] = [indexById(invoice.lines), indexById(lines)];
  const sought = searchKey(text.trim());
  const isSought = (line: InvoiceLine): boolean =>
    !sought || searchKey(spokenLine(wordsFor(line, currency))).includes(sought);

  function put(line: InvoiceLine): void {
    const others = after.has(line.id) ? lines : [...lines, line];
    onChange(inDateOrder(others.map((each) => (each.id === line.id ? line : each))));
  }

  function add(isDiscount: boolean): void {
    const line = {
      ...NO_CLASS,
      id: newId(),
      description: isDiscount ? 'Discount' : '',
      amount: '',
    };
    setTask({ line, isDiscount });
  }

  function marked(line: InvoiceLine): AmountLineProps {
    const words = wordsFor(line, currency);
    const was = before.get(line.id);
    if (was === line) return words;
    const change =
      was?.amount === line.amount ? 'Changed' : was && `Was ${formatMoney(was.amount, currency)}`;
    const detail = [words.detail, change ?? 'New'].filter(Boolean).join(' · ');
    return { ...words, detail, detailTone: 'accentText' };
  }

  // A class added here takes its own id for its line's, until the server gives it one.
  const waiting = (billable ?? []).filter(({ id }) => !after.has(id));
  // Changes come first among a great many lines, where they would otherwise be out of sight.
  const isLong = lines.length > SEARCHABLE_LINES;
  const shown = lines.filter(isSought);
  if (isLong) shown.sort((a, b) => Number(before.get(a.id) === a) - Number(before.get(b.id) === b));

  return (
    <>
      {(isLong || text !== '') && <SearchBox label="Find a line" value={text} onChange={setText} />}
      <Ledger
        title="Lines"
        detail={countOf(lines.length, 'line')}
        items={shown}
        first={SEARCHABLE_LINES}
      >
        {(line) => (
          <PressableLine
            key={line.id}
            verb="Change"
            {...marked(line)}
            onPress={() => setTask({ line, isDiscount: line.amount.startsWith('-') })}
          />
        )}
      </Ledger>
      <View style={styles.actions}>
        <Button grow kind="outlined" label="Add a line" onPress={() => add(false)} />
        <Button grow kind="outlined" label="Add a discount" onPress={() => add(true)} />
      </View>
      <Ledger title="Removed" items={invoice.lines.filter(({ id }) => !after.has(id))}>
        {(line) => (
          <PressableLine
            key={line.id}
            verb="Put back"
            {...wordsFor(line, currency)}
            isStruck
            action={<Icon name="undo" size={18} />}
            onPress={() => put(line)}
          />
        )}
      </Ledger>
      <Ledger title="Not yet invoiced" detail="Tap to add" items={waiting} first={3}>
        {(session) => (
          <PressableLine
            key={session.id}
            verb="Add"
            {...wordsFor(lineFor(session, timeZone), currency)}
            action={<Icon name="add" size={18} />}
            onPress={() => put({ id: session.id, ...lineFor(session, timeZone) })}
          />
        )}
      </Ledger>
      {task && (
        <LineDialog
          {...task}
          currency={currency}
          onDone={put}
          onRemove={
            after.has(task.line.id)
              ? () => onChange(lines.filter(({ id }) => id !== task.line.id))
              : undefined
          }
          onClose={() => setTask(null)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
