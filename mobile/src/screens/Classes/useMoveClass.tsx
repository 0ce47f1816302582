import { NO_PRICES } from '@classbook/core/sessions/pricing';
import { planUpdate } from '@classbook/core/sessions/revise';
import type { Session } from '@classbook/core/sessions/session';
import { addMinutes, minutesBetween, type Instant } from '@classbook/core/time/days';
import { useCallback, useState, type ReactNode } from 'react';
import { describeProblem } from '../../data/problems';
import { usePriceList } from '../../data/sessions';
import { saveUndoable } from '../../data/undo';
import { announce } from '../../hooks/announcements';
import { ChangeDialog } from './actions/ChangeDialog';
import { whenOf } from './classWords';

interface Move {
  session: Session;
  start: Instant;
}

interface MoveClass {
  /** Never rejects: a refusal is shown in the snackbar. */
  move: (session: Session, start: Instant) => Promise<void>;
  /** To be drawn by the caller: it asks before an invoiced or booked class moves. */
  dialog: ReactNode;
}

/** Moves one class, keeping its length. */
export function useMoveClass(): MoveClass {
  const prices = usePriceList().data ?? NO_PRICES;
  const [held, setHeld] = useState<Move | null>(null);

  const save = useCallback(
    async ({ session, start }: Move): Promise<void> => {
      const end = addMinutes(start, minutesBetween(session.start, session.end));
      const sessions = planUpdate(session, { start, end }, { scope: 'this', series: [] }, prices);
      await saveUndoable(`${session.title} moved to ${whenOf(start)}`, { sessions });
    },
    [prices],
  );

  const move = useCallback(
    async (session: Session, start: Instant): Promise<void> => {
      if (start === session.start) return;
      if (session.invoiceId !== null || session.bookingId !== null) {
        return setHeld({ session, start });
      }
      await save({ session, start }).catch((error: unknown) =>
        announce({ message: describeProblem(error).message }),
      );
    },
    [save],
  );

  const dialog = held && (
    <ChangeDialog
      title={`Move ${held.session.title} to ${whenOf(held.start)}?`}
      sessions={[held.session]}
      confirmLabel="Move"
      onConfirm={() => save(held)}
      onClose={() => setHeld(null)}
    />
  );
  return { move, dialog };
}
