import type { ReactElement } from 'react';
import { EmptyState } from '../../components/common/EmptyState';
import { Loaded } from '../../components/common/Loaded';
import { Screen } from '../../components/common/Screen';
import { usePriceList, useSession } from '../../data/sessions';
import { useToday } from '../../device/clock';
import { allOf } from '../../loadable';
import { useNavigate, type ScreenProps } from '../../navigation/routes';
import { ClassEditor } from './editor/ClassEditor';

function NewClass({ day, minutes }: { day?: string; minutes?: number }): ReactElement {
  const navigation = useNavigate();
  const today = useToday();
  const prices = usePriceList();
  const title = 'New class';
  if (prices.data) {
    return (
      <ClassEditor
        title={title}
        session={null}
        day={day ?? today}
        minutes={minutes}
        prices={prices.data}
      />
    );
  }
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <Loaded state={prices}>{() => null}</Loaded>
    </Screen>
  );
}

function ExistingClass({ id }: { id: string }): ReactElement {
  const navigation = useNavigate();
  const today = useToday();
  const state = allOf({ session: useSession(id), prices: usePriceList() });
  const title = 'Edit class';
  if (state.data?.session) return <ClassEditor title={title} day={today} {...state.data} />;
  return (
    <Screen title={title} onBack={navigation.goBack}>
      <Loaded state={state}>
        {() => <EmptyState icon="schedule" title="This class has been deleted" />}
      </Loaded>
    </Screen>
  );
}

export function ClassEditorScreen({ route }: ScreenProps<'ClassEditor'>): ReactElement {
  const { id, day, minutes } = route.params ?? {};
  return id ? (
    <ExistingClass key={id} id={id} />
  ) : (
    <NewClass day={day} minutes={minutes && Number(minutes)} />
  );
}
