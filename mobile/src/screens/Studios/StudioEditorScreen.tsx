import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { useStudios } from '../../data/studios';
import type { ScreenProps } from '../../navigation/routes';
import { StudioEditor } from './StudioEditor';

export function StudioEditorScreen({
  route,
  navigation,
}: ScreenProps<'StudioEditor'>): ReactElement {
  const id = route.params?.id;
  const studios = useStudios();
  const existing = studios.data?.find((studio) => studio.id === id);
  const title = id ? 'Edit studio' : 'New studio';

  if (studios.data && (existing || !id)) {
    return <StudioEditor key={id} title={title} existing={existing} studios={studios.data} />;
  }
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <Loaded state={studios}>
        {() => <EmptyState icon="studio" title="This studio was not found" />}
      </Loaded>
    </Screen>
  );
}
