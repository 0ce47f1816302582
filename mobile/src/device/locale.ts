import { getCalendars, getLocales } from 'expo-localization';

export const decimalMark: string = getLocales()[0].decimalSeparator ?? '.';
export const uses24Hours: boolean = getCalendars()[0].uses24hourClock ?? true;
