import type { Session } from '@classbook/core/sessions/session';
import type { Instant } from '@classbook/core/time/days';
import { memo, useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { QuickActions } from '../Classes/QuickActions';
import { useMoveClass } from '../Classes/useMoveClass';

export interface ClassActionsHandle {
  offer: (session: Session) => void;
  move: (session: Session, start: Instant) => Promise<void>;
}

/** The sheet and the questions behind holding and dragging. Apart, so that they redraw no page. */
export const ClassActions = memo(function ClassActions({
  ref,
}: {
  ref: Ref<ClassActionsHandle>;
}): ReactElement {
  const [held, setHeld] = useState<Session | null>(null);
  const { move, dialog } = useMoveClass();
  useImperativeHandle(ref, () => ({ offer: setHeld, move }), [move]);
  return (
    <>
      <QuickActions session={held} onClose={() => setHeld(null)} />
      {dialog}
    </>
  );
});
