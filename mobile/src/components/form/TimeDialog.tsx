import type { ClockMinutes } from '@classbook/core/time/days';
import { readTypedClock } from '@classbook/core/time/typedClock';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/metrics';
import { Button } from '../common/Button';
import { Dialog } from '../common/Dialog';
import { ProblemText } from '../common/ProblemText';
import { Segments } from '../common/Segments';
import { Text } from '../common/Text';
import { Stepper } from './Stepper';

type Half = 'am' | 'pm';

const MINUTE_STEP = 5;
const HALVES: { value: Half; label: string }[] = [
  { value: 'am', label: 'AM' },
  { value: 'pm', label: 'PM' },
];

interface Dials {
  hour: string;
  minute: string;
  half: Half;
}

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

function dialsAt(hour: number, minute: number, uses24Hours: boolean): Dials {
  return {
    hour: uses24Hours ? twoDigits(hour) : String(hour % 12 || 12),
    minute: twoDigits(minute),
    half: hour < 12 ? 'am' : 'pm',
  };
}

/** An hour such as 18 is understood on a 12-hour clock too. */
function timeOn({ hour, minute, half }: Dials, uses24Hours: boolean): ClockMinutes | null {
  const digits = `${hour}:${twoDigits(minute)}`;
  return (uses24Hours ? null : readTypedClock(digits + half)) ?? readTypedClock(digits);
}

interface Props {
  title: string;
  opensAt: ClockMinutes;
  uses24Hours: boolean;
  onPick: (minutes: ClockMinutes) => void;
  onClose: () => void;
}

export function TimeDialog({ title, opensAt, uses24Hours, onPick, onClose }: Props): ReactElement {
  const [dials, setDials] = useState(dialsAt(Math.floor(opensAt / 60), opensAt % 60, uses24Hours));
  const time = timeOn(dials, uses24Hours);
  const [hour, minute] = [Math.floor((time ?? opensAt) / 60), (time ?? opensAt) % 60];

  function stepMinute(direction: number): void {
    const onStep = (direction > 0 ? Math.floor : Math.ceil)(minute / MINUTE_STEP);
    setDials(dialsAt(hour, ((onStep + direction) * MINUTE_STEP + 60) % 60, uses24Hours));
  }

  function pick(): void {
    if (time === null) return;
    onPick(time);
    onClose();
  }

  return (
    <Dialog
      visible
      title={title}
      onClose={onClose}
      actions={
        <>
          <Button label="Close" kind="text" onPress={onClose} />
          <Button label="Set time" kind="solid" disabled={time === null} onPress={pick} />
        </>
      }
    >
      <View style={styles.dials}>
        <Stepper
          label="Hour"
          value={dials.hour}
          onType={(text) => setDials({ ...dials, hour: text })}
          onStep={(direction) =>
            setDials(dialsAt((hour + direction + 24) % 24, minute, uses24Hours))
          }
        />
        <Text variant="figure" aria-hidden>
          :
        </Text>
        <Stepper
          label="Minute"
          value={dials.minute}
          onType={(text) => setDials({ ...dials, minute: text })}
          onStep={stepMinute}
        />
      </View>
      {!uses24Hours && (
        <Segments
          label="Morning or afternoon"
          value={hour < 12 ? 'am' : 'pm'}
          options={HALVES}
          onChange={(half) =>
            setDials(dialsAt((hour % 12) + (half === 'pm' ? 12 : 0), minute, false))
          }
        />
      )}
      <ProblemText
        problem={time === null ? 'Enter an hour up to 23 and minutes up to 59.' : null}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dials: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
