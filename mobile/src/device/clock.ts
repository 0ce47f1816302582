import { MINUTE_MS, type Day, type Instant } from '@classbook/core/time/days';
import { dayOf } from '@classbook/core/time/zones';
import { getCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const readZone = (): string => getCalendars()[0].timeZone ?? 'UTC';
let zone = readZone();

export function deviceZone(): string {
  return zone;
}

function thisMinute(): Instant {
  return new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS).toISOString();
}

export function currentDay(): Day {
  return dayOf(thisMinute(), zone);
}

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, 5000);
  const returns = AppState.addEventListener('change', () => {
    zone = readZone();
    onTick();
  });
  return () => {
    clearInterval(timer);
    returns.remove();
  };
}

/** The current minute, so that figures roll over without a reload. */
export function useNow(): Instant {
  return useSyncExternalStore(watchClock, thisMinute);
}

export function useToday(): Day {
  return useSyncExternalStore(watchClock, currentDay);
}
