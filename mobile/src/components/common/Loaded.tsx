import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { NOT_ON_DEVICE, type Loadable } from '../../loadable';
import { space } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';

interface Props<Data> {
  state: Loadable<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows its children only once there is data, so that a failed load never looks like zero. */
export function Loaded<Data>({ state, children }: Props<Data>): ReactElement {
  const { colours } = useTheme();
  const { data, problem } = state;
  const retry = { label: 'Retry', onPress: () => void state.retry() };
  if (data === undefined) {
    if (problem === null)
      return (
        <ActivityIndicator color={colours.accentText} aria-label="Loading" style={styles.spinner} />
      );
    return problem === NOT_ON_DEVICE ? (
      <EmptyState
        icon="offline"
        title="Not on this device"
        hint="Loading it needs a connection."
        action={retry}
      />
    ) : (
      <EmptyState icon="warning" title="This could not be loaded" hint={problem} action={retry} />
    );
  }
  return (
    <>
      {problem !== null && (
        <Notice message={`${problem} Showing the copy saved on this device.`} action={retry} />
      )}
      {children(data)}
    </>
  );
}

const styles = StyleSheet.create({
  spinner: { padding: space.xxl },
});
