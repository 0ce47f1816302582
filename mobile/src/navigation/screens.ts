import type { ComponentType } from 'react';

export interface ScreenEntry {
  /** Its place in a link, after /app/. */
  path: string;
  /** `never`, since each screen takes its own route's props. */
  component: ComponentType<never>;
  /** Also shown to someone who is not signed in. */
  isOpen?: boolean;
}

/** The screens that an area of the app puts above the tabs. */
export type Screens<Routes> = Record<keyof Routes, ScreenEntry>;
