import type { Session } from '@classbook/core/sessions/session';
import { needsConfirming } from '@classbook/core/sessions/standing';
import { countOf } from '@classbook/core/words';
import type { ReactNode } from 'react';
import { Notice } from '../../components/common/Notice';
import { useNow } from '../../device/clock';
import { useNavigate } from '../../navigation/routes';

export function ConfirmNotice({ outstanding }: { outstanding: readonly Session[] }): ReactNode {
  const { navigate } = useNavigate();
  const now = useNow();
  const count = outstanding.filter((session) => needsConfirming(session, now)).length;
  if (count === 0) return null;
  return (
    <Notice
      message={`${countOf(count, 'class needs', 'classes need')} confirming`}
      action={{ label: 'Confirm', onPress: () => navigate('Confirm') }}
    />
  );
}
