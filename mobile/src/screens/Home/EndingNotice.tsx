import { isRegular } from '@classbook/core/forecast/regulars';
import { endingSeries } from '@classbook/core/sessions/extend';
import { countOf } from '@classbook/core/words';
import { useMemo, type ReactNode } from 'react';
import { Notice } from '../../components/common/Notice';
import { useAccount } from '../../data/account';
import { useSessionsFrom } from '../../data/sessions';
import { useNow, useToday } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';

export function EndingNotice(): ReactNode {
  const { navigate } = useNavigate();
  const { finalClassIds } = useAccount();
  const now = useNow();
  const sessions = useSessionsFrom(useToday()).data;
  const undecided = useMemo(
    () =>
      endingSeries(sessions ?? [], now).filter(
        (last) => isRegular(last) && !finalClassIds.includes(last.id),
      ),
    [sessions, now, finalClassIds],
  );
  if (undecided.length === 0) return null;
  return (
    <Notice
      message={`${countOf(undecided.length, 'weekly class ends', 'weekly classes end')} soon`}
      action={{ label: 'Review', onPress: () => navigate('Outlook') }}
    />
  );
}
