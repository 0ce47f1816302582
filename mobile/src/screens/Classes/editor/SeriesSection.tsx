import { inScope } from '@classbook/core/sessions/revise';
import type { Session } from '@classbook/core/sessions/session';
import { isSettled } from '@classbook/core/sessions/standing';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSection } from '../../../components/form/FormSection';
import { SegmentsField } from '../../../components/form/SegmentsField';
import { SwitchField } from '../../../components/form/SwitchField';
import type { ClassFormHandle } from './classForm';

const SCOPES = [
  { value: 'this', label: 'This class' },
  { value: 'later', label: 'This and later' },
];

interface Props {
  form: ClassFormHandle;
  session: Session;
  series: readonly Session[] | undefined;
}

/** How far through its series an edit reaches. */
export function SeriesSection({
  form: { control },
  session,
  series = [session],
}: Props): ReactElement {
  const [scope, includeSettled] = useWatch({ control, name: ['scope', 'includeSettled'] });
  const leftAlone = `They stay as they are${isSettled(session) ? ', this one included' : ''}.`;
  return (
    <FormSection title="Weekly series">
      <SegmentsField control={control} name="scope" label="Apply changes to" options={SCOPES} />
      {scope === 'later' && inScope(session, { scope, series }).some(isSettled) && (
        <SwitchField
          control={control}
          name="includeSettled"
          label="Include taught, invoiced and booked classes"
          hint={includeSettled ? 'They change too. Their invoices do not.' : leftAlone}
        />
      )}
    </FormSection>
  );
}
