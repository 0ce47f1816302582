import type { Day } from '@classbook/core/time/days';
import type { PeriodKind } from '@classbook/core/time/periods';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SlideIn, type Arrival } from '../../animations/SlideIn';
import { PeriodPages } from '../../components/calendar/PeriodPages';
import { Offstage } from '../../components/common/Offstage';
import { SightContext, useSightOf } from '../../hooks/sight';
import { CalendarContext, type Calendar } from './calendarContext';
import { DayPage } from './pages/DayPage';
import { MonthPage } from './pages/MonthPage';
import { WeekPage } from './pages/WeekPage';
import { WeekStrip } from './pages/WeekStrip';
import { YearPage } from './pages/YearPage';

const PAGES = { day: DayPage, week: WeekPage, month: MonthPage, year: YearPage };

interface Props {
  kind: PeriodKind;
  isShown: boolean;
  calendar: Calendar;
  selected: Day;
  arrival?: Arrival | null;
}

/** One of the four views, which lie on top of each other. */
export const CalendarView = memo(function CalendarView(props: Props): ReactElement {
  const { kind, isShown, calendar, selected, arrival = null } = props;
  return (
    <View style={[StyleSheet.absoluteFill, isShown ? styles.shown : styles.hidden]}>
      <Offstage isHidden={!isShown}>
        <SightContext value={useSightOf(isShown)}>
          <CalendarContext value={calendar}>
            {kind === 'day' && <WeekStrip selected={selected} isShown={isShown} />}
            <SlideIn arrival={arrival}>
              <PeriodPages
                kind={kind}
                selected={selected}
                isShown={isShown}
                onSelect={calendar.actions.onSelect}
                Page={PAGES[kind]}
              />
            </SlideIn>
          </CalendarContext>
        </SightContext>
      </Offstage>
    </View>
  );
});

const styles = StyleSheet.create({ shown: { zIndex: 1 }, hidden: { zIndex: 0 } });
