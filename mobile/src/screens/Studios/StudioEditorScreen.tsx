import { newStudio } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { useStudios } from '../../data/studios';
import { newId } from '../../device/newId';
import type { ScreenProps } from '../../navigation/routes';
import { StudioEditor } from './editor/StudioEditor';

export function StudioEditorScreen({
  route,
  navigation,
}: ScreenProps<'StudioEditor'>): ReactElement {
  const { id, only, newStudioId, name = '' } = route.params ?? {};
  const studios = useStudios();
  const existing = studios.data?.find((studio) => studio.id === id);
  const isPayOnly = id !== undefined && only === 'pay';
  const title = isPayOnly ? 'Change pay' : id ? 'Edit studio' : 'New studio';

  if (studios.data && (existing || !id)) {
    const opened = existing ?? newStudio({ id: newStudioId ?? newId(), name }, studios.data);
    return (
      <StudioEditor key={id} title={title} opened={opened} isNew={!id} isPayOnly={isPayOnly} />
    );
  }
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <Loaded state={studios}>
        {() => <EmptyState icon="studio" title="This studio was not found" />}
      </Loaded>
    </Screen>
  );
}
