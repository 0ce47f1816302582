import { create } from 'zustand';

export interface Announcement {
  message: string;
  action?: { label: string; run: () => Promise<unknown> };
}

export const useAnnouncement = create<{ current: Announcement | null }>(() => ({ current: null }));

/** Shows a short message in the snackbar, in place of any other. Null takes it away. */
export function announce(current: Announcement | null): void {
  useAnnouncement.setState({ current });
}
