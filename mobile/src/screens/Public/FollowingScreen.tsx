import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ProblemText } from '../../components/common/ProblemText';
import { Screen } from '../../components/common/Screen';
import { setFollowing, useFollowing } from '../../data/visitor';
import { useAction } from '../../hooks/useAction';
import type { ScreenProps } from '../../navigation/routes';
import { Visited } from './Visited';

const GONE = { title: 'You are unsubscribed', hint: 'No more news will be sent to you.' };

/** Acts only on a press, since mail scanners open links. */
export function FollowingScreen({ route }: ScreenProps<'Following'>): ReactElement {
  const { token } = route.params;
  const state = useFollowing(token);
  const { run, busy, problem } = useAction();
  const set = (isOn: boolean) => () => void run(() => setFollowing(token, isOn));
  return (
    <Screen title="Following">
      <Visited state={state} gone={GONE}>
        {({ displayName, confirmed }) => (
          <>
            <EmptyState
              icon={confirmed ? 'done' : 'mail'}
              title={confirmed ? `You follow ${displayName}` : `Follow ${displayName}?`}
              hint="You get one e-mail for each new event."
            />
            {!confirmed && <Button label="Confirm" busy={busy} onPress={set(true)} />}
            <Button kind="outlined" label="Unsubscribe" onPress={set(false)} />
            <ProblemText problem={problem} />
          </>
        )}
      </Visited>
    </Screen>
  );
}
