import { prospectsOf, type Books } from '@classbook/core/forecast/prospects';
import { addDays } from '@classbook/core/time/days';
import { formatDayMonth } from '@classbook/core/time/format';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { Loaded } from '../../../components/common/Loaded';
import { ProblemText } from '../../../components/common/ProblemText';
import { Screen } from '../../../components/common/Screen';
import { Text } from '../../../components/common/Text';
import { AmountField } from '../../../components/form/AmountField';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FieldPair } from '../../../components/form/FieldPair';
import { SegmentsField } from '../../../components/form/SegmentsField';
import { useAccount } from '../../../data/account';
import { decimalMark } from '../../../device/locale';
import { newId } from '../../../device/newId';
import type { ScreenProps } from '../../../navigation/routes';
import { useBooks } from '../useBooks';
import { useMoney } from '../useMoney';
import { Effect } from './Effect';
import { describePresentPay, readScenario, targetsIn, type ScenarioValues } from './scenarioForm';

const HELP =
  'Try dropping a class or a studio, a new rate, or time off, and see what it does to your ' +
  'outlook. Nothing is saved unless you press Make this change.';

const KINDS = [
  { value: 'drop', label: 'Drop' },
  { value: 'rate', label: 'New rate' },
  { value: 'timeOff', label: 'Time off' },
];

function WhatIf({ books }: { books: Books }): ReactElement {
  const { currency } = useAccount();
  const money = useMoney();
  const prospects = useMemo(() => prospectsOf(books), [books]);
  const [timeOffId] = useState(newId);
  const tomorrow = addDays(prospects.today, 1);
  const blank = { kind: 'drop', target: '', from: tomorrow, to: '', amount: '' } as const;
  const { control } = useForm<ScenarioValues>({ defaultValues: blank });
  const values = { ...blank, ...useWatch({ control }) };
  const reading = readScenario(values, prospects, { style: { currency, decimalMark }, timeOffId });

  if (prospects.scheduled.length + prospects.carried.length === 0) {
    return (
      <EmptyState
        icon="whatIf"
        title="Nothing to change yet"
        hint="Add the classes that you have coming up, then try changes to them here."
      />
    );
  }
  return (
    <>
      <Card>
        <SegmentsField control={control} name="kind" label="Change" options={KINDS} />
        {values.kind === 'timeOff' ? (
          <FieldPair>
            <DateField control={control} name="from" label="First day" format={formatDayMonth} />
            <DateField
              control={control}
              name="to"
              label="Last day"
              format={formatDayMonth}
              placeholder="Choose"
              opensAt={values.from}
            />
          </FieldPair>
        ) : (
          <>
            <ChoiceField
              control={control}
              name="target"
              label="Studio or class"
              options={targetsIn(prospects)}
            />
            {values.kind === 'rate' && (
              <AmountField
                control={control}
                name="amount"
                label="Rate"
                currency={currency}
                hint={describePresentPay(values, prospects, money)}
              />
            )}
            <DateField control={control} name="from" label="From" />
          </>
        )}
        {'problem' in reading && <ProblemText problem={reading.problem} />}
        {'prompt' in reading && <Text tone="secondary">{reading.prompt}</Text>}
      </Card>
      {'scenario' in reading && (
        <Effect scenario={reading.scenario} books={books} prospects={prospects} />
      )}
    </>
  );
}

export function WhatIfScreen({ navigation }: ScreenProps<'WhatIf'>): ReactElement {
  const state = useBooks();
  return (
    <Screen title="What if" help={HELP} onBack={navigation.goBack}>
      <Loaded state={state}>{(books) => <WhatIf books={books} />}</Loaded>
    </Screen>
  );
}
