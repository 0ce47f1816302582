import { add, update } from '@classbook/core/edits/change';
import { freeColour, newStudio, studioFieldsSchema } from '@classbook/core/studios/studio';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { ColourField } from '../../../components/form/ColourField';
import { TextField } from '../../../components/form/TextField';
import { saveEdit } from '../../../data/edits';
import { useStudios } from '../../../data/studios';
import { newId } from '../../../device/newId';
import { StepPage, type StepProps } from './StepPage';

const schema = studioFieldsSchema.pick({ name: true, colour: true });

export function StudioStep({ progress }: StepProps): ReactElement {
  // Finishing can fail offline after the studio is queued. Trying again must not add a second.
  const [saved] = useStudios().data ?? [];
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: saved?.name ?? '', colour: saved?.colour ?? freeColour([]) },
  });

  const next = handleSubmit((fields) =>
    progress.advance(() =>
      saveEdit(`Add ${fields.name}`, {
        studios: saved ? update(saved, fields) : [add(newStudio({ ...fields, id: newId() }, []))],
      }),
    ),
  );

  return (
    <StepPage
      progress={progress}
      icon="studio"
      title="Where do you teach?"
      text="Start with one studio. Its classes take this colour in your calendar."
      onNext={next}
    >
      <TextField control={control} name="name" label="Studio name" autoCapitalize="words" />
      <ColourField control={control} name="colour" label="Colour" />
    </StepPage>
  );
}
