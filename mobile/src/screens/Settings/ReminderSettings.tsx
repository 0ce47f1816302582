import { LEAD_MINUTES, type ReminderChoices } from '@classbook/core/reminders/reminders';
import type { ReactElement } from 'react';
import { ProblemText } from '../../components/common/ProblemText';
import { Segments } from '../../components/common/Segments';
import { SwitchRow } from '../../components/common/SwitchRow';
import { Text } from '../../components/common/Text';
import { FormSection } from '../../components/form/FormSection';
import { NOTIFIER_LIMIT } from '../../device/notifier';
import { usePreferences } from '../../device/preferences';
import { useAction } from '../../hooks/useAction';
import { chooseReminders } from '../../notifications/choices';

const LEADS = LEAD_MINUTES.map((value) => ({ value, label: `${value} min` }));

export function ReminderSettings(): ReactElement {
  const choices = usePreferences(({ reminders }) => reminders);
  const { run, problem } = useAction();
  const choose = (change: Partial<ReminderChoices>): void =>
    void run(() => chooseReminders(change));
  return (
    <FormSection title="Reminders">
      <SwitchRow
        label="Before each class"
        isOn={choices.beforeClass}
        onChange={(beforeClass) => choose({ beforeClass })}
      />
      {choices.beforeClass && (
        <Segments
          label="How long before"
          value={choices.leadMinutes}
          options={LEADS}
          onChange={(leadMinutes) => choose({ leadMinutes })}
        />
      )}
      <SwitchRow
        label="Classes to confirm"
        hint="At 8 in the evening, or after your last class."
        isOn={choices.toConfirm}
        onChange={(toConfirm) => choose({ toConfirm })}
      />
      <SwitchRow
        label="Overdue invoices"
        hint="On the first morning, then weekly."
        isOn={choices.overdue}
        onChange={(overdue) => choose({ overdue })}
      />
      <ProblemText problem={problem} />
      {NOTIFIER_LIMIT && (
        <Text variant="caption" tone="faint">
          {NOTIFIER_LIMIT}
        </Text>
      )}
    </FormSection>
  );
}
