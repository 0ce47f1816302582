import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { FactTable } from '../../../components/common/FactTable';
import { IconButton } from '../../../components/common/IconButton';
import { Loaded } from '../../../components/common/Loaded';
import { Screen } from '../../../components/common/Screen';
import { useAccount } from '../../../data/account';
import { useNow } from '../../../device/clock';
import type { Loadable } from '../../../loadable';
import { useNavigate } from '../../../navigation/routes';
import { space } from '../../../theme/metrics';
import { ActionRow } from '../actions/ActionRow';
import { actionsOn } from '../actions/classActions';
import { useClassActions } from '../actions/useClassActions';
import { classFacts } from './classFacts';
import { ClassHeading } from './ClassHeading';
import { CoverRequest } from './CoverRequest';
import { InvoiceNotice } from './InvoiceNotice';
import { StatusActions } from './StatusActions';

const HELP =
  'Mark a class taught once it has started, so that it counts as actual income and can be invoiced. If you were paid in cash or through payroll, mark it paid directly. Cancelling can record a late-cancellation fee.';

interface Props {
  session: Session;
  studio: Studio | undefined;
  state: Loadable<unknown>;
}

export function ClassDetail({ session, studio, state }: Props): ReactElement {
  const { navigate, goBack } = useNavigate();
  const { currency } = useAccount();
  const actions = actionsOn(session, useNow());
  const { status, cancel, edit, headcount, fee, payment, duplicate, extend, remove } = actions;
  const { take, dialog, busy, problem } = useClassActions(session, (question) => {
    if (question === 'delete') goBack();
  });
  const { invoiceId, bookingId } = session;

  return (
    <Screen
      title="Class"
      help={HELP}
      onBack={goBack}
      onRefresh={state.retry}
      actions={<IconButton icon="edit" label={edit.label} onPress={() => take(edit)} />}
      footer={
        <StatusActions
          status={status}
          cancel={cancel}
          busy={busy}
          problem={problem}
          onTake={take}
        />
      }
    >
      <Loaded state={state}>{() => <ClassHeading session={session} studio={studio} />}</Loaded>
      <InvoiceNotice session={session} />
      <FactTable facts={classFacts(session, studio, currency)} />
      {invoiceId !== null && (
        <Button
          label="View invoice"
          kind="outlined"
          onPress={() => navigate('InvoiceDetail', { id: invoiceId })}
        />
      )}
      {bookingId !== null && (
        <Button label="View booking" kind="outlined" onPress={() => navigate('Bookings')} />
      )}
      <Card style={styles.actions}>
        {[headcount, fee, payment, duplicate, extend, remove].map(
          (action) => action && <ActionRow key={action.label} action={action} onTake={take} />,
        )}
      </Card>
      <CoverRequest />
      {dialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 0, padding: 0, paddingVertical: space.xs, overflow: 'hidden' },
});
