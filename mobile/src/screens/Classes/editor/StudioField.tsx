import type { Studio } from '@classbook/core/studios/studio';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { useNavigate } from '../../../navigation/routes';
import { fillIn, type ClassFormHandle } from './classForm';

const NO_STUDIO = { value: '', label: 'No studio' };

interface Props {
  form: ClassFormHandle;
  studios: readonly Studio[];
  onChoose?: (studioId: string) => void;
}

export function StudioField({ form, studios, onChoose }: Props): ReactElement {
  const { navigate } = useNavigate();
  const [type, studioId] = useWatch({ control: form.control, name: ['type', 'studioId'] });
  const options = studios
    .filter(({ id, archived }) => !archived || id === studioId)
    .map(({ id, name, colour }) => ({ value: id, label: name, colour }));

  // A studio made from the sheet's plus is chosen on coming back.
  const studiosBeforeAdding = useRef<readonly Studio[] | null>(null);
  useEffect(() => {
    const before = studiosBeforeAdding.current;
    const added = before && studios.find(({ id }) => !before.some((known) => known.id === id));
    if (!added) return;
    studiosBeforeAdding.current = null;
    fillIn(form, { studioId: added.id });
  }, [studios, form]);

  function addStudio(): void {
    studiosBeforeAdding.current = studios;
    navigate('StudioEditor', {});
  }

  return (
    <ChoiceField
      control={form.control}
      name="studioId"
      label="Studio"
      placeholder="Choose a studio"
      hint={type === 'private' ? 'Choose one only if the studio pays you for this.' : undefined}
      options={type === 'private' ? [NO_STUDIO, ...options] : options}
      onChoose={onChoose}
      onAdd={addStudio}
    />
  );
}
