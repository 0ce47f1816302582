import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen';
import type { ScreenProps } from '../../navigation/routes';

export function CalendarFeedScreen({ navigation }: ScreenProps<'CalendarFeed'>): ReactElement {
  return (
    <Screen title="Calendar link" onBack={navigation.goBack}>
      {null}
    </Screen>
  );
}
