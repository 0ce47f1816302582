import { create } from 'zustand';

export interface Announcement {
  message: string;
  action?: { label: string; run: () => Promise<unknown> };
}

interface Announcing {
  current: Announcement | null;
  /** How many add buttons are in view, for the snackbar to keep clear of. */
  addButtons: number;
}

export const useAnnouncement = create<Announcing>(() => ({ current: null, addButtons: 0 }));

/** Shows a short message in the snackbar, in place of any other. Null takes it away. */
export function announce(current: Announcement | null): void {
  useAnnouncement.setState({ current });
}

/** Keeps the snackbar off an add button, until the returned function is called. */
export function reserveCorner(): () => void {
  const count = (change: number): void =>
    useAnnouncement.setState(({ addButtons }) => ({ addButtons: addButtons + change }));
  count(1);
  return () => count(-1);
}
