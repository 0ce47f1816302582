import { countOf } from '@classbook/core/words';
import type { ReactNode } from 'react';
import { Notice } from '../../components/common/Notice';
import { SectionLabel } from '../../components/common/SectionLabel';
import { useSessionsFrom } from '../../data/sessions';
import { useToday } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';
import { useEnding } from '../Earnings/outlook/useEnding';

export function EndingNotice(): ReactNode {
  const { navigate } = useNavigate();
  const { undecided } = useEnding(useSessionsFrom(useToday()).data);
  if (undecided.length === 0) return null;
  return (
    <>
      <SectionLabel title="Your timetable" />
      <Notice
        message={`${countOf(undecided.length, 'weekly class ends', 'weekly classes end')} soon`}
        action={{ label: 'Review', onPress: () => navigate('Outlook') }}
      />
    </>
  );
}
