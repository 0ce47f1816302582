import type { ReactElement } from 'react';
import { useAccount } from '../../data/account';
import { usePriceList, useSession } from '../../data/sessions';
import { useToday } from '../../device/clock';
import { allOf } from '../../loadable';
import type { ScreenProps } from '../../navigation/routes';
import { ClassEditor } from './editor/ClassEditor';
import { copiedValues, slotValues, valuesOf, type Slot } from './editor/classValues';
import { NoClass } from './NoClass';

function NewClass(slot: Slot): ReactElement {
  const { timeZone } = useAccount();
  const today = useToday();
  const prices = usePriceList();
  if (!prices.data) return <NoClass title="New class" state={prices} />;
  return (
    <ClassEditor
      title="New class"
      session={null}
      opensWith={slotValues(slot, today, timeZone)}
      prices={prices.data}
    />
  );
}

function FromClass({ id, isCopy }: { id: string; isCopy: boolean }): ReactElement {
  const today = useToday();
  const state = allOf({ session: useSession(id), prices: usePriceList() });
  const title = isCopy ? 'Duplicate class' : 'Edit class';
  if (!state.data?.session) return <NoClass title={title} state={state} />;
  const { session, prices } = state.data;
  return (
    <ClassEditor
      title={title}
      session={isCopy ? null : session}
      opensWith={isCopy ? copiedValues(session, today) : valuesOf(session)}
      prices={prices}
    />
  );
}

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>): ReactElement {
  const { id, copyOf, ...slot } = route.params ?? {};
  const source = id ?? copyOf;
  return source ? <FromClass key={source} id={source} isCopy={!id} /> : <NewClass {...slot} />;
}
