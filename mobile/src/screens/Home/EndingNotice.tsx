import { isRegular } from '@classbook/core/forecast/regulars';
import { undecidedSeries } from '@classbook/core/sessions/extend';
import { countOf } from '@classbook/core/words';
import { useMemo, type ReactNode } from 'react';
import { Notice } from '../../components/common/Notice';
import { useSessionsFrom } from '../../data/sessions';
import { useNow, useToday } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';

export function EndingNotice(): ReactNode {
  const { navigate } = useNavigate();
  const now = useNow();
  const sessions = useSessionsFrom(useToday()).data;
  const undecided = useMemo(
    () => undecidedSeries(sessions ?? [], now).filter(isRegular),
    [sessions, now],
  );
  if (undecided.length === 0) return null;
  return (
    <Notice
      message={`${countOf(undecided.length, 'weekly class ends', 'weekly classes end')} soon`}
      action={{ label: 'Review', onPress: () => navigate('Outlook') }}
    />
  );
}
