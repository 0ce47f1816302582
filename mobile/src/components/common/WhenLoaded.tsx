import type { ReactElement } from 'react';
import { Loaded } from './Loaded';
import { Screen } from './Screen';
import type { Loadable } from '../../loadable';
import { useNavigate } from '../../navigation/routes';

interface Props<Data> {
  title: string;
  state: Loadable<Data>;
  children: (data: Data) => ReactElement;
}

/** Stands in for a screen whose header and footer depend on its data. */
export function WhenLoaded<Data>({ title, state, children }: Props<Data>): ReactElement {
  const navigation = useNavigate();
  if (state.data !== undefined) return children(state.data);
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <Loaded state={state}>{() => null}</Loaded>
    </Screen>
  );
}
