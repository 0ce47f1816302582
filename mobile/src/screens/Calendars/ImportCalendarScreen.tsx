import type { ImportResult } from '@classbook/core/imports/calendarImport';
import { useState, type ReactElement } from 'react';
import { DiscardGuard } from '../../components/common/DiscardGuard';
import { WhenLoaded } from '../../components/common/WhenLoaded';
import { usePriceList } from '../../data/sessions';
import { ChooseFile, type ReadFile } from './ChooseFile';
import type { Choices } from './groupChoices';
import { ImportDone } from './ImportDone';
import { MapGroups } from './MapGroups';

export function ImportCalendarScreen(): ReactElement {
  const priceList = usePriceList();
  const [read, setRead] = useState<ReadFile | null>(null);
  // Kept here, so that her choices outlast a change of dates or an undo.
  const [choices, setChoices] = useState<Choices>(new Map());
  const [isMapping, setMapping] = useState(false);
  const [result, setResult] = useState<ImportResult | null>(null);

  function step(): ReactElement {
    if (result) return <ImportDone result={result} onUndone={() => setResult(null)} />;
    if (!read || !isMapping) {
      const review = (next: ReadFile): void => {
        setRead(next);
        setMapping(true);
      };
      return <ChooseFile earlier={read} onRead={review} />;
    }
    return (
      <WhenLoaded title="Import a calendar" state={priceList}>
        {(prices) => (
          <MapGroups
            read={read}
            prices={prices}
            choices={choices}
            onChoose={setChoices}
            onBack={() => setMapping(false)}
            onAdded={setResult}
          />
        )}
      </WhenLoaded>
    );
  }

  return (
    <>
      {step()}
      <DiscardGuard isDirty={choices.size > 0 && !result} />
    </>
  );
}
