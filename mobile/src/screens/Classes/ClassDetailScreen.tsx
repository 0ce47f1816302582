import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FactTable } from '../../components/common/FactTable';
import { IconButton } from '../../components/common/IconButton';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { useAccount } from '../../data/account';
import { useSession } from '../../data/sessions';
import { useStudios } from '../../data/studios';
import { allOf } from '../../loadable';
import { useNavigate, type ScreenProps } from '../../navigation/routes';
import { classFacts } from './detail/classFacts';
import { ClassHeading } from './detail/ClassHeading';
import { CoverRequest } from './detail/CoverRequest';
import { DeleteDialog } from './detail/DeleteDialog';
import { StatusActions } from './detail/StatusActions';

export function ClassDetailScreen({ route, navigation }: ScreenProps<'ClassDetail'>): ReactElement {
  const { id } = route.params;
  const { navigate } = useNavigate();
  const [isDeleting, setIsDeleting] = useState(false);
  const state = allOf({ session: useSession(id), studios: useStudios() });
  const shown = state.data?.session;
  return (
    <Screen
      title="Class"
      onBack={navigation.goBack}
      onRefresh={state.retry}
      actions={
        shown && (
          <>
            <IconButton icon="delete" label="Delete class" onPress={() => setIsDeleting(true)} />
            <IconButton
              icon="edit"
              label="Edit class"
              onPress={() => navigate('ClassEditor', { id })}
            />
          </>
        )
      }
      footer={shown && <StatusActions session={shown} />}
    >
      <Loaded state={state}>
        {({ session, studios }) =>
          session ? (
            <ClassSummary
              session={session}
              studio={studios.find((studio) => studio.id === session.studioId)}
            />
          ) : (
            <EmptyState
              icon="schedule"
              title="This class was deleted"
              hint="Go back to see the rest of your schedule."
            />
          )
        }
      </Loaded>
      {shown && isDeleting && (
        <DeleteDialog
          session={shown}
          onClose={() => setIsDeleting(false)}
          onDeleted={navigation.goBack}
        />
      )}
    </Screen>
  );
}

function ClassSummary({
  session,
  studio,
}: {
  session: Session;
  studio: Studio | undefined;
}): ReactElement {
  const { navigate } = useNavigate();
  const { currency } = useAccount();
  const { invoiceId } = session;
  return (
    <>
      <ClassHeading session={session} studio={studio} />
      <FactTable facts={classFacts(session, studio, currency)} />
      {invoiceId !== null && (
        <Button
          label="View invoice"
          kind="outlined"
          onPress={() => navigate('InvoiceDetail', { id: invoiceId })}
        />
      )}
      <CoverRequest />
    </>
  );
}
