import type { Session } from '@classbook/core/sessions/session';
import type { Studio } from '@classbook/core/studios/studio';
import { memo, useCallback, useState, type ComponentProps, type ReactElement } from 'react';
import { ClassRow } from '../../components/classes/ClassRow';
import { useAccount } from '../../data/account';
import { usePendingIds } from '../../data/edits';
import { deviceZone, useNow } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';

interface RowProps extends Omit<ComponentProps<typeof ClassRow>, 'onPress' | 'onLongPress'> {
  onOpen: (session: Session) => void;
  onHold: (session: Session) => void;
}

const Row = memo(function Row({ onOpen, onHold, ...props }: RowProps): ReactElement {
  return (
    <ClassRow
      {...props}
      onPress={() => onOpen(props.session)}
      onLongPress={() => onHold(props.session)}
    />
  );
});

interface ClassRows {
  rowOf: (session: Session) => ReactElement;
  /** The props of QuickActions, once a class has been held. */
  held: { session: Session; onClose: () => void } | null;
}

export function useClassRows(
  studios: readonly Studio[],
  { showDate }: { showDate: boolean },
): ClassRows {
  const navigation = useNavigate();
  const { currency } = useAccount();
  const pendingIds = usePendingIds();
  const now = useNow();
  const [held, setHeld] = useState<Session | null>(null);
  const open = useCallback(
    ({ id }: Session) => navigation.navigate('ClassDetail', { id }),
    [navigation],
  );
  return {
    rowOf: (session) => (
      <Row
        key={session.id}
        session={session}
        studio={studios.find(({ id }) => id === session.studioId)}
        now={now}
        isPending={pendingIds.has(session.id)}
        currency={currency}
        zone={deviceZone()}
        showDate={showDate}
        onOpen={open}
        onHold={setHeld}
      />
    ),
    held: held && { session: held, onClose: () => setHeld(null) },
  };
}
