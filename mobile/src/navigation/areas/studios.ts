import { StudioDetailScreen } from '../../screens/Studios/StudioDetailScreen';
import { StudioEditorScreen } from '../../screens/Studios/StudioEditorScreen';
import { StudiosScreen } from '../../screens/Studios/StudiosScreen';
import type { Screens } from '../screens';

export type StudioRoutes = {
  Studios: undefined;
  StudioDetail: { id: string };
  StudioEditor: { id?: string } | undefined;
};

export const STUDIO_SCREENS: Screens<StudioRoutes> = {
  Studios: { path: 'studios', component: StudiosScreen },
  StudioDetail: { path: 'studios/:id', component: StudioDetailScreen },
  StudioEditor: { path: 'studio-editor', component: StudioEditorScreen },
};
