import type { ReactElement } from 'react';
import { useSession } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { allOf } from '../../loadable';
import type { ScreenProps } from '../../navigation/routes';
import { ClassDetail } from './detail/ClassDetail';
import { NoClass } from './NoClass';

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>): ReactElement {
  const state = allOf({ session: useSession(route.params.id), studios: useStudios() });
  const session = state.data?.session;
  if (!session) return <NoClass title="Class" state={state} />;
  const studio = state.data?.studios.find(({ id }) => id === session.studioId);
  return <ClassDetail session={session} studio={studio} state={state} />;
}
