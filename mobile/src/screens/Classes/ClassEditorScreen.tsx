import type { ReactElement } from 'react';
import { WhenLoaded } from '../../components/common/WhenLoaded';
import { useAccount } from '../../data/account';
import { useSession } from '../../data/sessionLookups';
import { usePriceList } from '../../data/sessions';
import { useToday } from '../../device/clock';
import { allOf } from '../../loadable';
import type { ScreenProps } from '../../navigation/routes';
import { CLASS_GONE } from './classWords';
import { ClassEditor } from './editor/ClassEditor';
import { copiedValues, slotValues, valuesOf, type Slot } from './editor/classValues';

function NewClass(slot: Slot): ReactElement {
  const { timeZone } = useAccount();
  const today = useToday();
  return (
    <WhenLoaded title="New class" state={usePriceList()}>
      {(prices) => (
        <ClassEditor
          title="New class"
          session={null}
          opensWith={slotValues(slot, today, timeZone)}
          prices={prices}
        />
      )}
    </WhenLoaded>
  );
}

function FromClass({ id, isCopy }: { id: string; isCopy: boolean }): ReactElement {
  const today = useToday();
  const state = allOf({ session: useSession(id), prices: usePriceList() });
  const title = isCopy ? 'Duplicate class' : 'Edit class';
  return (
    <WhenLoaded title={title} state={state} missing={CLASS_GONE}>
      {({ session, prices }) =>
        session && (
          <ClassEditor
            title={title}
            session={isCopy ? null : session}
            opensWith={isCopy ? copiedValues(session, today) : valuesOf(session)}
            prices={prices}
          />
        )
      }
    </WhenLoaded>
  );
}

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>): ReactElement {
  const { id, copyOf, ...slot } = route.params ?? {};
  const source = id ?? copyOf;
  return source ? <FromClass key={source} id={source} isCopy={!id} /> : <NewClass {...slot} />;
}
