import type { Day } from '@classbook/core/time/days';
import { ClassDetailScreen } from '../../screens/Classes/ClassDetailScreen';
import { ClassEditorScreen } from '../../screens/Classes/ClassEditorScreen';
import { ConfirmScreen } from '../../screens/Classes/ConfirmScreen';
import { TimeOffScreen } from '../../screens/TimeOff/TimeOffScreen';
import type { Screens } from '../screens';

export type ClassRoutes = {
  /** `minutes` is the start, from midnight in the device's zone. `copyOf` is a class to duplicate. */
  ClassEditor: { id?: string; day?: Day; minutes?: number; copyOf?: string; studioId?: string } | undefined;
  ClassDetail: { id: string };
  Confirm: undefined;
  /** `day` is in the month that its calendar opens on. */
  TimeOff: { day?: Day } | undefined;
};

export const CLASS_SCREENS: Screens<ClassRoutes> = {
  ClassEditor: { path: 'class-editor', component: ClassEditorScreen },
  ClassDetail: { path: 'classes/:id', component: ClassDetailScreen },
  Confirm: { path: 'confirm', component: ConfirmScreen },
  TimeOff: { path: 'time-off', component: TimeOffScreen },
};
