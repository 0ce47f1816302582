/** The default serves a simulator in development. A release bundle is refused without an address. */
export const SERVER_URL: string = (
  process.env.EXPO_PUBLIC_API_URL || 'http://127.0.0.1:3000'
).replace(/\/$/, '');

/** What comes before a screen's path in a link. */
export const LINK_ROOT: string | undefined = undefined;

export const APP_SCHEME = 'classbook://';
