import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Loaded } from './Loaded';
import { Screen } from './Screen';
import type { Loadable } from '../../loadable';
import { useNavigate } from '../../navigation/routes';

interface Props<Data> {
  title: string;
  state: Loadable<Data>;
  /** What to say when the data has loaded but gives no screen. */
  missing?: ComponentProps<typeof EmptyState>;
  children: (data: Data) => ReactNode;
}

/** Stands in for a screen whose header and footer depend on its data. */
export function WhenLoaded<Data>({ title, state, missing, children }: Props<Data>): ReactNode {
  const navigation = useNavigate();
  const screen = state.data !== undefined && children(state.data);
  if (screen) return screen;
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <Loaded state={state}>{() => missing && <EmptyState {...missing} />}</Loaded>
    </Screen>
  );
}
