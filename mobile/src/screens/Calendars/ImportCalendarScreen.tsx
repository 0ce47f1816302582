import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function ImportCalendarScreen({ navigation }: ScreenProps<'ImportCalendar'>): ReactElement {
  return (
    <Screen title="Import a calendar" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
