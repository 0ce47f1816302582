import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Notice } from '../../components/common/Notice';
import type { Loadable } from '../../loadable';

interface Props<Data> {
  state: Loadable<Data | null>;
  /** What to say when the link leads nowhere. */
  gone: { title: string; hint: string };
  children: (data: Data) => ReactNode;
}

export const PROFILE_GONE = {
  title: 'This profile was not found',
  hint: 'Check the link, or ask the instructor for a new one.',
};

/** What a public link leads to. Unlike the instructor's own data, it has no saved copy. */
export function Visited<Data>({ state, gone, children }: Props<Data>): ReactElement {
  const { data, problem } = state;
  if (data === undefined) return <Loaded state={state}>{() => null}</Loaded>;
  return (
    <>
      {problem !== null && (
        <Notice message={problem} action={{ label: 'Retry', onPress: () => void state.retry() }} />
      )}
      {data === null ? <EmptyState icon="link" {...gone} /> : children(data)}
    </>
  );
}
