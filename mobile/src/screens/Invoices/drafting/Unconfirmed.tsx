import { lineFor } from '@classbook/core/invoices/lines';
import { planConfirmation } from '@classbook/core/sessions/confirm';
import { NO_PRICES } from '@classbook/core/sessions/pricing';
import type { Session } from '@classbook/core/sessions/session';
import { countClasses } from '@classbook/core/words';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Bounded } from '../../../components/common/Bounded';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { ProblemText } from '../../../components/common/ProblemText';
import { Callout } from '../../../components/invoices/Callout';
import { PressableLine } from '../../../components/invoices/PressableLine';
import { useAccount } from '../../../data/account';
import { saveUndoable } from '../../../data/undo';
import { useAction } from '../../../hooks/useAction';
import { QuickActions } from '../../Classes/QuickActions';
import { wordsFor } from '../lineWords';

const FIRST_CLASSES = 3;

/** Past classes that an invoice would miss, with the means to confirm or cancel them on the spot. */
export function Unconfirmed({ sessions }: { sessions: Session[] }): ReactElement | null {
  const { currency, timeZone } = useAccount();
  const [opened, setOpened] = useState<Session | null>(null);
  const { run, busy, problem } = useAction();
  if (sessions.length === 0) return null;

  const priced = sessions.filter(({ rateSource }) => rateSource !== 'estimate');
  function confirm(): Promise<void> {
    const changes = planConfirmation(priced, new Map(), NO_PRICES);
    return saveUndoable(`${countClasses(changes.length)} marked taught`, { sessions: changes });
  }

  return (
    <Callout
      title={`${countClasses(sessions.length)} not confirmed`}
      sentences={['Only taught classes are invoiced.']}
      actions={
        priced.length > 0 && (
          <Button
            kind="solid"
            label={`Mark ${priced.length} taught`}
            busy={busy}
            onPress={() => void run(confirm)}
          />
        )
      }
    >
      <View>
        <Bounded items={sessions} first={FIRST_CLASSES}>
          {(shown) =>
            shown.map((session) => (
              <PressableLine
                key={session.id}
                verb="Deal with"
                {...wordsFor(lineFor(session, timeZone), currency)}
                {...(session.rateSource === 'estimate' && { amount: 'Headcount?' })}
                action={<Icon name="next" size={16} />}
                onPress={() => setOpened(session)}
              />
            ))
          }
        </Bounded>
      </View>
      <ProblemText problem={problem} />
      <QuickActions session={opened} onClose={() => setOpened(null)} />
    </Callout>
  );
}
