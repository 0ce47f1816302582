import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/common/IconButton';
import { Loaded } from '../../components/common/Loaded';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useStudios } from '../../data/studios';
import type { ScreenProps } from '../../navigation/routes';
import { useTheme } from '../../theme/useTheme';
import { CalendarBody } from './CalendarBody';
import { usePlace } from './usePlace';

const HELP =
  'Swipe to the next day, week, month or year, or tap the date to jump. Tap an empty time to add a class. Hold a class for quick actions, or hold and drag to move it. Tap names in the legend to see only those classes. Totals follow the legend and leave out cancelled classes.';

export function ScheduleScreen({ navigation, route }: ScreenProps<'Schedule'>): ReactElement {
  const { colours } = useTheme();
  const state = useStudios();
  const [place, moves] = usePlace(route.params);

  const header = useMemo(
    () => (
      <ScreenHeader
        title="Schedule"
        help={HELP}
        actions={
          <>
            <IconButton
              icon="search"
              label="Search classes"
              onPress={() => navigation.navigate('ClassSearch')}
            />
            <IconButton
              icon="timeOff"
              label="Time off"
              onPress={() => navigation.navigate('TimeOff', { day: moves.selected() })}
            />
          </>
        }
      />
    ),
    [navigation, moves],
  );

  return (
    <View style={[styles.screen, { backgroundColor: colours.page }]}>
      {header}
      {state.data ? (
        <CalendarBody studios={state.data} place={place} moves={moves} />
      ) : (
        <Loaded state={state}>{() => null}</Loaded>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
