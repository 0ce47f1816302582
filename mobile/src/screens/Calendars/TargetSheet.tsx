import type { Studio } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { ChoiceSheet } from '../../components/form/ChoiceSheet';
import { newId } from '../../device/newId';
import { useNavigate } from '../../navigation/routes';
import { LEFT_OUT, PRIVATE, type MappedGroup } from './groupChoices';

interface Props {
  /** The group being placed; undefined when several are. */
  mapped: MappedGroup | undefined;
  studios: readonly Studio[];
  onChoose: (target: string) => void;
  onClose: () => void;
}

export function TargetSheet({ mapped, studios, onChoose, onClose }: Props): ReactElement {
  const navigation = useNavigate();

  function addStudio(): void {
    const newStudioId = newId();
    // Calendars write a place as its name, then its address.
    const name = mapped?.group.place.split(',')[0];
    onChoose(newStudioId);
    navigation.navigate('StudioEditor', { newStudioId, name });
  }

  return (
    <ChoiceSheet
      title="Studio"
      options={[
        ...studios.map(({ id, name, colour, archived }) => ({
          value: id,
          label: archived ? `${name} (archived)` : name,
          colour,
        })),
        { value: PRIVATE, label: 'Private sessions' },
        { value: LEFT_OUT, label: 'Leave out' },
      ]}
      chosen={mapped?.target}
      onChoose={onChoose}
      onAdd={addStudio}
      onClose={onClose}
    />
  );
}
