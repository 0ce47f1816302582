import { sumBy } from '@classbook/core/collections';
import type { ImportResult } from '@classbook/core/imports/calendarImport';
import type { PriceList } from '@classbook/core/sessions/pricing';
import { searchKey } from '@classbook/core/sessions/search';
import { formatRange } from '@classbook/core/time/format';
import { countOf } from '@classbook/core/words';
import { useMemo, useState, type ReactElement } from 'react';
import { Bounded } from '../../components/common/Bounded';
import { Button } from '../../components/common/Button';
import { HeadlineCard } from '../../components/common/HeadlineCard';
import { Screen } from '../../components/common/Screen';
import { SearchBox } from '../../components/common/SearchBox';
import { Text } from '../../components/common/Text';
import { useAccount } from '../../data/account';
import { importClasses } from '../../data/calendars';
import { useNow } from '../../device/clock';
import { decimalMark } from '../../device/locale';
import { useAction } from '../../hooks/useAction';
import { AddClassesFooter } from './AddClassesFooter';
import type { ReadFile } from './ChooseFile';
import { GroupCard } from './GroupCard';
import {
  LEFT_OUT,
  mapGroups,
  withChoice,
  withSamePlace,
  type Choices,
  type MappedGroup,
} from './groupChoices';
import { SkippedList } from './SkippedList';
import { TargetSheet } from './TargetSheet';

interface Props {
  read: ReadFile;
  prices: PriceList;
  choices: Choices;
  onChoose: (choices: Choices) => void;
  onBack: () => void;
  onAdded: (result: ImportResult) => void;
}

const FIRST_GROUPS = 15;

export function MapGroups({
  read,
  prices,
  choices,
  onChoose,
  onBack,
  onAdded,
}: Props): ReactElement {
  const { currency, timeZone: zone } = useAccount();
  const now = useNow();
  const { run, busy, problem } = useAction();
  const [search, setSearch] = useState('');

  const [picking, setPicking] = useState<MappedGroup | 'all' | null>(null);
  const [pastPaid, setPastPaid] = useState(true);
  const [hasTried, setTried] = useState(false);

  const { groups, reasons } = read.preview;
  const all = useMemo(
    () => mapGroups(groups, choices, { prices, zone, style: { currency, decimalMark } }),
    [groups, choices, prices, zone, currency],
  );
  const sought = searchKey(search.trim());
  const found = sought ? all.filter(({ key }) => searchKey(key).includes(sought)) : all;
  const chosen = all.flatMap((mapped) => mapped.chosen ?? []);
  const lacksRate = all.find(({ rateProblem }) => rateProblem);

  function place(target: string): void {
    const one = picking === 'all' ? null : picking;
    const followed = one && (target === LEFT_OUT ? [one] : withSamePlace(one, all, choices));
    onChoose(withChoice(choices, followed ?? found, { target }));
    setPicking(null);
  }

  function add(): void {
    setTried(true);
    if (!lacksRate)
      void run(async () => onAdded(await importClasses({ groups: chosen, pastPaid })));
  }

  const total = sumBy(groups, ({ occurrences }) => occurrences.length);
  return (
    <Screen
      title="Choose studios"
      help="Events with the same title and place are grouped. Give each group a studio, or leave it out. Each class takes the studio’s pay on its date. Go back to change the dates or the file."
      onBack={onBack}
      footer={
        groups.length === 0 ? (
          <Button label="Change the dates or file" grow onPress={onBack} />
        ) : (
          <AddClassesFooter
            count={sumBy(chosen, ({ occurrences }) => occurrences.length)}
            pastCount={sumBy(
              chosen,
              (one) => one.occurrences.filter(({ end }) => end <= now).length,
            )}
            pastPaid={pastPaid}
            onPastPaid={setPastPaid}
            problem={
              hasTried && lacksRate ? `Check the rate for ${lacksRate.group.title}.` : problem
            }
            busy={busy}
            onAdd={add}
          />
        )
      }
    >
      <HeadlineCard>
        <Text variant="heading">
          {total > 0
            ? `${countOf(total, 'event')} in ${countOf(groups.length, 'group')}`
            : 'Nothing new to add'}
        </Text>
        <Text variant="caption" tone="secondary">
          {`${read.file.name}\n${formatRange(read.range)}`}
        </Text>
      </HeadlineCard>
      {groups.length > FIRST_GROUPS && (
        <SearchBox label="Search titles and places" value={search} onChange={setSearch} />
      )}
      {found.length > 1 && (
        <Button
          label={`One studio for all ${found.length}`}
          kind="text"
          onPress={() => setPicking('all')}
        />
      )}
      <Bounded items={found} first={FIRST_GROUPS}>
        {(shown) =>
          shown.map((mapped) => (
            <GroupCard
              key={mapped.key}
              mapped={mapped}
              currency={currency}
              showsProblem={hasTried}
              onPickTarget={() => setPicking(mapped)}
              onChange={(choice) => onChoose(withChoice(choices, [mapped], choice))}
            />
          ))
        }
      </Bounded>
      <SkippedList reasons={reasons} />
      {picking && (
        <TargetSheet
          mapped={picking === 'all' ? undefined : picking}
          studios={prices.studios}
          onChoose={place}
          onClose={() => setPicking(null)}
        />
      )}
    </Screen>
  );
}
