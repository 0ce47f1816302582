import type { ReactElement } from 'react';
import { WhenLoaded } from '../../components/common/WhenLoaded';
import { useSession } from '../../data/sessionLookups';
import { useStudios } from '../../data/studios';
import { allOf } from '../../loadable';
import type { ScreenProps } from '../../navigation/routes';
import { CLASS_GONE } from './classWords';
import { ClassDetail } from './detail/ClassDetail';

export function ClassDetailScreen({ route }: ScreenProps<'ClassDetail'>): ReactElement {
  const state = allOf({ session: useSession(route.params.id), studios: useStudios() });
  return (
    <WhenLoaded title="Class" state={state} missing={CLASS_GONE}>
      {({ session, studios }) =>
        session && (
          <ClassDetail
            session={session}
            studio={studios.find(({ id }) => id === session.studioId)}
            state={state}
          />
        )
      }
    </WhenLoaded>
  );
}
