import type { ImportResult } from '@classbook/core/imports/calendarImport';
import { countClasses } from '@classbook/core/words';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ProblemText } from '../../components/common/ProblemText';
import { Screen } from '../../components/common/Screen';
import { undoImport } from '../../data/calendars';
import { announce } from '../../hooks/announcements';
import { useAction } from '../../hooks/useAction';
import { useNavigate } from '../../navigation/routes';
import { SkippedList } from './SkippedList';

interface Props {
  result: ImportResult;
  onUndone: () => void;
}

export function ImportDone({ result, onUndone }: Props): ReactElement {
  const navigation = useNavigate();
  const { run, busy, problem } = useAction();

  async function undo(): Promise<void> {
    const { removed, kept } = await undoImport(result);
    const invoiced = kept > 0 ? `, and kept ${kept} now invoiced` : '';
    announce({ message: `Removed ${countClasses(removed)}${invoiced}` });
    onUndone();
  }

  return (
    <Screen
      title="Import a calendar"
      onBack={navigation.goBack}
      footer={
        <>
          {result.added > 0 && (
            <Button label="Undo" kind="text" busy={busy} onPress={() => void run(undo)} />
          )}
          <Button
            label="See my schedule"
            grow
            onPress={() => navigation.popTo('Tabs', { screen: 'Schedule' })}
          />
        </>
      }
    >
      <EmptyState
        icon="done"
        title={`${countClasses(result.added)} added`}
        hint="Import the same calendar again at any time. Only what is new will be added."
      />
      <ProblemText problem={problem} />
      <SkippedList reasons={result.reasons} />
    </Screen>
  );
}
