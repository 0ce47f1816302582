import { idsIn } from '@classbook/core/edits/edit';
import { outlookOf, type Estimate } from '@classbook/core/forecast/outlook';
import type { Books, Prospects } from '@classbook/core/forecast/prospects';
import { editFor, supposing, type Scenario } from '@classbook/core/forecast/whatIf';
import { formatDate, formatPeriod, formatRange, monthName } from '@classbook/core/time/format';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { Button } from '../../../components/common/Button';
import { HeadlineCard } from '../../../components/common/HeadlineCard';
import { ProblemText } from '../../../components/common/ProblemText';
import { Text } from '../../../components/common/Text';
import { LeadFigure } from '../../../components/earnings/Figure';
import { MoneyRow, MoneyRows } from '../../../components/earnings/MoneyRow';
import { saveUndoable } from '../../../data/undo';
import { useAction } from '../../../hooks/useAction';
import { useNavigate } from '../../../navigation/routes';
import { useMoney } from '../useMoney';

const MONTHS_LISTED = 3;

function noteOn(scenario: Scenario, { habits, scheduled, now }: Prospects): string {
  const studioId =
    scenario.kind === 'rate' && 'studio' in scenario.target && scenario.target.studio.id;
  const keepsTyped = scheduled.some(
    (session) =>
      session.studioId === studioId && session.rateSource === 'typed' && session.start > now,
  );
  return [
    habits ? 'These are estimates.' : 'This counts only the classes in your schedule.',
    keepsTyped && 'Classes whose rate you typed keep it: choose such a class itself to change it.',
    'Nothing has been saved.',
  ]
    .filter(Boolean)
    .join(' ');
}

interface Props {
  scenario: Scenario;
  books: Books;
  prospects: Prospects;
}

/** The outlook before and after a scenario, and the way to make it real. */
export function Effect({ scenario, books, prospects }: Props): ReactElement {
  const { goBack } = useNavigate();
  const money = useMoney();
  const { run, busy, problem } = useAction();
  // Typing is not kept waiting for the sums.
  const shown = useDeferredValue(scenario);
  const before = useMemo(() => outlookOf(prospects), [prospects]);
  const after = useMemo(() => outlookOf(supposing(shown, prospects)), [shown, prospects]);
  const canSave = useMemo(
    () => shown.kind !== 'drop' && idsIn(editFor(shown, prospects.scheduled, prospects)).length > 0,
    [shown, prospects],
  );

  const compare = (was: Estimate, now: Estimate = was): { change: number; detail: string } => ({
    change: now.expected - was.expected,
    detail: `From ${money(was.expected)} to ${money(now.expected)}`,
  });
  const signed = (change: number): string => (change > 0 ? '+' : '') + money(change);
  const year = compare(before.year, after.year);
  const afterMonths = [after.thisMonth, ...after.months];
  const changed = [before.thisMonth, ...before.months]
    .map((was, index) => ({ from: was.range.from, ...compare(was, afterMonths[index]) }))
    .filter(({ change }) => change !== 0);

  async function save(): Promise<void> {
    const message =
      scenario.kind === 'timeOff'
        ? `Time off, ${formatRange(scenario.timeOff)}`
        : `Rate changed from ${formatDate(scenario.from)}`;
    await saveUndoable(message, editFor(scenario, books.sessions, prospects));
    goBack();
  }

  // A change may fall wholly in this month, which the twelve months after it would not show.
  const [first] = changed;
  const lead =
    first && year.change === 0
      ? { ...first, label: formatPeriod('month', first.from) }
      : { ...year, label: `The 12 months from ${monthName(before.year.range.from)}` };
  return (
    <>
      <HeadlineCard>
        <LeadFigure label={lead.label} value={signed(lead.change)} detail={lead.detail} />
      </HeadlineCard>
      {year.change !== 0 && (
        <MoneyRows>
          {changed.slice(0, MONTHS_LISTED).map(({ from, change, detail }) => (
            <MoneyRow
              key={from}
              name={formatPeriod('month', from)}
              amount={signed(change)}
              detail={detail}
              tone={change > 0 ? 'positive' : 'owed'}
            />
          ))}
        </MoneyRows>
      )}
      <Text variant="caption" tone="secondary">
        {noteOn(shown, prospects)}
      </Text>
      <ProblemText problem={problem} />
      {canSave && (
        <Button
          kind="outlined"
          label="Make this change"
          busy={busy}
          onPress={() => void run(save)}
        />
      )}
    </>
  );
}
