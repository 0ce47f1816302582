import { newStudio } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { WhenLoaded } from '../../components/common/WhenLoaded';
import { useStudios } from '../../data/studios';
import { newId } from '../../device/newId';
import type { ScreenProps } from '../../navigation/routes';
import { StudioEditor } from './editor/StudioEditor';

export function StudioEditorScreen({ route }: ScreenProps<'StudioEditor'>): ReactElement {
  const { id, only, newStudioId, name = '' } = route.params ?? {};

  const isPayOnly = id !== undefined && only === 'pay';
  const title = isPayOnly ? 'Change pay' : id ? 'Edit studio' : 'New studio';

  return (
    <WhenLoaded
      title={title}
      state={useStudios()}
      missing={{ icon: 'studio', title: 'This studio was not found' }}
    >
      {(studios) => {
        const opened = id
          ? studios.find((studio) => studio.id === id)
          : newStudio({ id: newStudioId ?? newId(), name }, studios);
        return (
          opened && (
            <StudioEditor
              key={id}
              title={title}
              opened={opened}
              isNew={!id}
              isPayOnly={isPayOnly}
            />
          )
        );
      }}
    </WhenLoaded>
  );
}
