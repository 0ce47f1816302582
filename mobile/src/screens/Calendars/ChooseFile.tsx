import { usualImportRange, type ImportPreview } from '@classbook/core/imports/calendarImport';
import type { DayRange } from '@classbook/core/time/periods';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { FactTable } from '../../components/common/FactTable';
import { HeadlineCard } from '../../components/common/HeadlineCard';
import { ProblemText } from '../../components/common/ProblemText';
import { Screen } from '../../components/common/Screen';
import { SectionLabel } from '../../components/common/SectionLabel';
import { Text } from '../../components/common/Text';
import { DateField } from '../../components/form/DateField';
import { FormSection } from '../../components/form/FormSection';
import { previewCalendar } from '../../data/calendars';
import { useIsOffline } from '../../data/connection';
import { useToday } from '../../device/clock';
import { pickFile, type PickedFile } from '../../device/pickFile';
import { useAction } from '../../hooks/useAction';
import { useNavigate } from '../../navigation/routes';
import { space } from '../../theme/metrics';

export interface ReadFile {
  file: PickedFile;
  range: DayRange;
  preview: ImportPreview;
}

interface Props {
  /** The file last read, which can be read again for other dates. */
  earlier: ReadFile | null;
  onRead: (read: ReadFile) => void;
}

const HOW_TO_EXPORT = [
  { label: 'Google', value: 'On its website: Settings, Import & export. Open the .zip it gives.' },
  { label: 'Apple', value: 'In Calendar on a Mac: File, Export.' },
  { label: 'Outlook', value: 'In classic Outlook: File, Save Calendar.' },
];

export function ChooseFile({ earlier, onRead }: Props): ReactElement {
  const navigation = useNavigate();
  const today = useToday();
  const isOffline = useIsOffline();
  const { run, busy, problem } = useAction();
  const { control, getValues } = useForm<DayRange>({
    defaultValues: earlier?.range ?? usualImportRange(today),
  });

  async function read(file: PickedFile | null): Promise<void> {
    const range = getValues();
    if (file) onRead({ file, range, preview: await previewCalendar(file, range) });
  }

  async function choose(): Promise<void> {
    const picking = pickFile();
    // Not yet busy, since some browsers never say that the picker was closed.
    await Promise.allSettled([picking]);
    await run(() => picking.then(read));
  }

  return (
    <Screen
      title="Import a calendar"
      help="Brings classes in from an .ics file. You see what was found, and choose a studio for each kind of class, before anything is added. Importing the same calendar again adds only what is new."
      onBack={navigation.goBack}
      footer={
        <View style={styles.footer}>
          <ProblemText problem={problem ?? (isOffline ? 'Importing needs a connection.' : null)} />
          {earlier && (
            <Button
              label="Read the same file again"
              busy={busy}
              onPress={() => void run(() => read(earlier.file))}
            />
          )}
          <Button
            label={earlier ? 'Choose another file' : 'Choose an .ics file'}
            kind={earlier ? 'outlined' : 'main'}
            busy={busy && !earlier}
            onPress={() => void choose()}
          />
        </View>
      }
    >
      <HeadlineCard>
        <Text variant="heading">Bring your timetable with you</Text>
        <Text tone="secondary">
          Weekly classes stay weekly, and nothing is added until you have checked it.
        </Text>
      </HeadlineCard>
      <FormSection title="Dates to import">
        <DateField control={control} name="from" label="From" />
        <DateField control={control} name="to" label="To" />
      </FormSection>
      <SectionLabel title="Getting the file" />
      <FactTable facts={HOW_TO_EXPORT} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { flex: 1, gap: space.sm },
});
