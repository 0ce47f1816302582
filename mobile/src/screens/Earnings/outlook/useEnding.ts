import { endingSeries } from '@classbook/core/sessions/extend';
import type { Session } from '@classbook/core/sessions/session';
import { isRegular } from '@classbook/core/forecast/regulars';
import { useMemo } from 'react';
import { useAccount } from '../../../data/account';
import { useNow } from '../../../device/clock';

/** The last classes of regular series that end soon, and of any that she has said really end. */
export function useEnding(sessions: readonly Session[] | undefined): {
  undecided: Session[];
  final: Session[];
} {
  const { finalClassIds } = useAccount();
  const now = useNow();
  return useMemo(() => {
    const isFinal = ({ id }: Session): boolean => finalClassIds.includes(id);
    const ahead = (sessions ?? []).filter(({ start }) => start > now);
    return {
      undecided: endingSeries(ahead, now).filter((last) => isRegular(last) && !isFinal(last)),
      final: ahead.filter(isFinal),
    };
  }, [sessions, now, finalClassIds]);
}
