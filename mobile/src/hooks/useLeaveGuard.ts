import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface LeaveGuard {
  /** The props of a DiscardDialog. */
  question: { visible: boolean; onKeep: () => void; onDiscard: () => void };
  /** Lets the screen be left unasked. Call it once the work is saved. */
  release: () => void;
}

/** Holds back any way of leaving the screen while it has unsaved work, until the user agrees. */
export function useLeaveGuard(hasUnsavedWork: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  // A ref, since a save leaves the screen before the next render.
  const isReleased = useRef(false);

  usePreventRemove(hasUnsavedWork, ({ data }) => {
    if (isReleased.current) navigation.dispatch(data.action);
    else setHeldAction(data.action);
  });

  return {
    question: {
      visible: heldAction !== null,
      onKeep: () => setHeldAction(null),
      onDiscard: () => {
        setHeldAction(null);
        if (heldAction) navigation.dispatch(heldAction);
      },
    },
    release: () => {
      isReleased.current = true;
    },
  };
}
