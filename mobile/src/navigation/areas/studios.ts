import { CalendarFeedScreen } from '../../screens/Calendars/CalendarFeedScreen';
import { ImportCalendarScreen } from '../../screens/Calendars/ImportCalendarScreen';
import { StudioDetailScreen } from '../../screens/Studios/StudioDetailScreen';
import { StudioEditorScreen } from '../../screens/Studios/StudioEditorScreen';
import { StudiosScreen } from '../../screens/Studios/StudiosScreen';
import type { Screens } from '../screens';

export type StudioRoutes = {
  Studios: undefined;
  StudioDetail: { id: string };
  /** With no `id`, a new studio, which may be given its id and name beforehand. */
  StudioEditor: { id?: string; only?: 'pay'; newStudioId?: string; name?: string } | undefined;
  ImportCalendar: undefined;
  CalendarFeed: undefined;
};

export const STUDIO_SCREENS: Screens<StudioRoutes> = {
  Studios: { path: 'studios', component: StudiosScreen },
  StudioDetail: { path: 'studios/:id', component: StudioDetailScreen },
  StudioEditor: { path: 'studio-editor', component: StudioEditorScreen },
  ImportCalendar: { path: 'import-calendar', component: ImportCalendarScreen },
  CalendarFeed: { path: 'calendar-link', component: CalendarFeedScreen },
};
