import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import type { Loadable } from '../../loadable';
import { useNavigate } from '../../navigation/routes';

/** Stands in for a class's screen while it loads, and once it is gone. */
export function NoClass({ title, state }: { title: string; state: Loadable<unknown> }): ReactElement {
  const { goBack } = useNavigate();
  return (
    <Screen title={title} onBack={goBack}>
      <Loaded state={state}>
        {() => (
          <EmptyState
            icon="schedule"
            title="This class was deleted"
            hint="Go back to see the rest of your schedule."
          />
        )}
      </Loaded>
    </Screen>
  );
}
