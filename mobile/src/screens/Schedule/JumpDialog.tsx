import { addMonths, type Day } from '@classbook/core/time/days';
import { formatPeriod, MONTHS } from '@classbook/core/time/format';
import { periodOf, stepPeriod } from '@classbook/core/time/periods';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { Dialog } from '../../components/common/Dialog';
import { PeriodPager } from '../../components/common/PeriodPager';
import { DayCalendar } from '../../components/form/DayCalendar';
import { space } from '../../theme/metrics';

interface Props {
  selected: Day;
  onPick: (day: Day) => void;
  onClose: () => void;
}

/** A month of dates, and behind it a year of months for going further. */
export function JumpDialog({ selected, onPick, onClose }: Props): ReactElement {
  const [shown, setShown] = useState(selected);
  const [showsMonths, setShowsMonths] = useState(false);
  const january = periodOf('year', shown).from;
  return (
    <Dialog
      visible
      title="Go to a date"
      onClose={onClose}
      actions={
        <>
          {!showsMonths && (
            <Button kind="text" label="Month and year" onPress={() => setShowsMonths(true)} />
          )}
          <Button kind="text" label="Close" onPress={onClose} />
        </>
      }
    >
      {showsMonths ? (
        <>
          <PeriodPager
            title={formatPeriod('year', shown)}
            onPrevious={() => setShown(stepPeriod('year', shown, -1))}
            onNext={() => setShown(stepPeriod('year', shown, 1))}
          />
          <View style={styles.months}>
            {MONTHS.map((name, index) => (
              <View key={name} style={styles.month}>
                <Chip
                  label={name.slice(0, 3)}
                  onPress={() => {
                    setShown(addMonths(january, index));
                    setShowsMonths(false);
                  }}
                />
              </View>
            ))}
          </View>
        </>
      ) : (
        <DayCalendar
          selected={selected}
          opensAt={shown}
          onPick={(day) => {
            onPick(day);
            onClose();
          }}
        />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  month: { flexGrow: 1, flexBasis: '30%' },
});
