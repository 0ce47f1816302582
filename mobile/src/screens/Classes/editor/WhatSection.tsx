import type { Studio } from '@classbook/core/studios/studio';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSection } from '../../../components/form/FormSection';
import { SegmentsField } from '../../../components/form/SegmentsField';
import { TextField } from '../../../components/form/TextField';
import type { ClassFormHandle } from './classForm';
import { RecentClasses } from './RecentClasses';
import { StudioField } from './StudioField';
import { useRecentClasses } from './useRecentClasses';

const TYPES = [
  { value: 'studio', label: 'Studio class' },
  { value: 'cover', label: 'Cover' },
  { value: 'private', label: 'Private' },
];

const NAME_FIELDS = {
  studio: null,
  cover: { name: 'coveredFor', label: 'Covering for' },
  private: { name: 'clientName', label: 'Client’s name' },
} as const;

interface Props {
  form: ClassFormHandle;
  studios: readonly Studio[];
}

function StudioWithRecent({ form, studios }: Props): ReactElement {
  const { offered, model, take, guessFor } = useRecentClasses(form, studios);
  return (
    <>
      <StudioField form={form} studios={studios} onChoose={guessFor} />
      <RecentClasses offered={offered} model={model} studios={studios} onTake={take} />
    </>
  );
}

export const WhatSection = memo(function WhatSection({
  isBlank,
  ...props
}: Props & { isBlank: boolean }): ReactElement {
  const { control } = props.form;
  const person = NAME_FIELDS[useWatch({ control, name: 'type' })];
  return (
    <FormSection title="Class">
      <SegmentsField control={control} name="type" label="Type" options={TYPES} />
      {isBlank ? <StudioWithRecent {...props} /> : <StudioField {...props} />}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Such as Morning Flow"
        autoCapitalize="words"
        selectTextOnFocus={isBlank}
      />
      {person && (
        <TextField
          key={person.name}
          control={control}
          autoCapitalize="words"
          maxLength={120}
          {...person}
        />
      )}
    </FormSection>
  );
});
