import type { Session } from '@classbook/core/sessions/session';
import { useState, type ReactNode } from 'react';
import { useAction } from '../../../hooks/useAction';
import { useNavigate } from '../../../navigation/routes';
import { ExtendDialog } from '../ExtendDialog';
import { CancelDialog } from './CancelDialog';
import type { ClassAction, Question } from './classActions';
import { DeleteDialog } from './DeleteDialog';
import { HeadcountDialog } from './HeadcountDialog';
import { PaidDialog } from './PaidDialog';
import { savePatch } from './savePatch';
import { UnbookDialog } from './UnbookDialog';

interface ClassActions {
  take: (action: ClassAction) => void;
  /** The question that an action has raised, to be drawn by the caller. */
  dialog: ReactNode;
  busy: boolean;
  problem: string | null;
}

/** Carries out a class's actions. `onTaken` hears of each that is carried through. */
export function useClassActions(
  session: Session,
  onTaken: (question: Question | null) => void,
): ClassActions {
  const { navigate } = useNavigate();
  const { run, busy, problem } = useAction();
  const [question, setQuestion] = useState<Question | null>(null);

  async function take(action: ClassAction): Promise<void> {
    if ('asks' in action) return setQuestion(action.asks);
    if ('opens' in action) navigate('ClassEditor', action.opens);
    else if (!(await run(() => savePatch(action.outcome, [session], action.patch)))) return;
    onTaken(null);
  }

  const closing = {
    onClose: (): void => setQuestion(null),
    onDone: (): void => {
      setQuestion(null);
      onTaken(question);
    },
  };
  const dialogs: Record<Question, ReactNode> = {
    cancel: <CancelDialog sessions={[session]} {...closing} />,
    unbook: <UnbookDialog session={session} {...closing} />,
    delete: <DeleteDialog session={session} {...closing} />,
    headcount: <HeadcountDialog session={session} confirms={false} {...closing} />,
    confirm: <HeadcountDialog session={session} confirms {...closing} />,
    paid: <PaidDialog session={session} {...closing} />,
    extend: <ExtendDialog session={session} {...closing} />,
  };
  return {
    take: (action) => void take(action),
    dialog: question && dialogs[question],
    busy,
    problem,
  };
}
