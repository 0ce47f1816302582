import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';

/** A phone takes covered screens out of sight by itself. */
export const sceneOf = ({ children }: { children: ReactElement }): ReactElement => children;

export const SCENE_OPTIONS: StackNavigationOptions = {};
