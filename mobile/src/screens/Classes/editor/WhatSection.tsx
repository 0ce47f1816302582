import { byName, type Studio } from '@classbook/core/studios/studio';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSection } from '../../../components/form/FormSection';
import { SegmentsField } from '../../../components/form/SegmentsField';
import { TextField } from '../../../components/form/TextField';
import { useNavigate } from '../../../navigation/routes';
import type { ClassFormHandle } from './classForm';

const TYPES = [
  { value: 'studio', label: 'Studio class' },
  { value: 'cover', label: 'Cover' },
  { value: 'private', label: 'Private' },
];
const NO_STUDIO = { value: '', label: 'No studio' };

interface Props {
  form: ClassFormHandle;
  studios: readonly Studio[];
}

export function WhatSection({ form, studios }: Props): ReactElement {
  const { control, setValue } = form;
  const navigation = useNavigate();
  const [type, studioId] = useWatch({ control, name: ['type', 'studioId'] });
  const options = studios
    .filter(({ id, archived }) => !archived || id === studioId)
    .sort(byName)
    .map(({ id, name, colour }) => ({ value: id, label: name, colour }));

  // A studio made from the sheet's plus is chosen on coming back.
  const studiosBeforeAdding = useRef<readonly Studio[] | null>(null);
  useEffect(() => {
    const before = studiosBeforeAdding.current;
    const added = before && studios.find(({ id }) => !before.some((known) => known.id === id));
    if (!added) return;
    studiosBeforeAdding.current = null;
    setValue('studioId', added.id, { shouldDirty: true, shouldValidate: true });
  }, [studios, setValue]);

  function addStudio(): void {
    studiosBeforeAdding.current = studios;
    navigation.navigate('StudioEditor', {});
  }

  return (
    <FormSection title="Class">
      <SegmentsField control={control} name="type" label="Type" options={TYPES} />
      <ChoiceField
        control={control}
        name="studioId"
        label="Studio"
        placeholder="Choose a studio"
        hint={type === 'private' ? 'Choose one only if the studio pays you for this.' : undefined}
        options={type === 'private' ? [NO_STUDIO, ...options] : options}
        onAdd={addStudio}
      />
      {type === 'cover' && (
        <TextField
          control={control}
          name="coveredFor"
          label="Covering for"
          autoCapitalize="words"
          maxLength={120}
        />
      )}
      {type === 'private' && (
        <TextField
          control={control}
          name="clientName"
          label="Client’s name"
          autoCapitalize="words"
          maxLength={120}
        />
      )}
      <TextField control={control} name="title" label="Title" placeholder="Such as Morning Flow" />
      <TextField
        control={control}
        name="discipline"
        label="Discipline"
        placeholder="Such as Pilates"
      />
    </FormSection>
  );
}
