import type { Day } from '@classbook/core/time/days';
import { ClassDetailScreen } from '../../screens/Classes/ClassDetailScreen';
import { ClassEditorScreen } from '../../screens/Classes/ClassEditorScreen';
import { ConfirmScreen } from '../../screens/Classes/ConfirmScreen';
import type { Screens } from '../screens';

export type ClassRoutes = {
  /** `minutes` is the start, from midnight in the device's zone. */
  ClassEditor: { id?: string; day?: Day; minutes?: number } | undefined;
  ClassDetail: { id: string };
  Confirm: undefined;
};

export const CLASS_SCREENS: Screens<ClassRoutes> = {
  ClassEditor: { path: 'class-editor', component: ClassEditorScreen },
  ClassDetail: { path: 'classes/:id', component: ClassDetailScreen },
  Confirm: { path: 'confirm', component: ConfirmScreen },
};
