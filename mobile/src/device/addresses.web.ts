export const SERVER_URL: string = location.origin;

export const LINK_ROOT: string | undefined = 'app';

export const APP_SCHEME = 'classbook://';
