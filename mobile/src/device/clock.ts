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

const watchers = new Set<() => void>();
let stopTicking: (() => void) | undefined;

function startTicking(): () => void {
  const tick = (): void => watchers.forEach((onTick) => onTick());
  const timer = setInterval(tick, 5000);
  const returns = AppState.addEventListener('change', () => {
    zone = readZone();
    tick();
  });
  return () => {
    clearInterval(timer);
    returns.remove();
  };
}

/** One timer serves every watcher, so that all figures roll over in one drawing. */
function watchClock(onTick: () => void): () => void {
  if (watchers.size === 0) stopTicking = startTicking();
  watchers.add(onTick);
  return () => {
    watchers.delete(onTick);
    if (watchers.size === 0) stopTicking?.();
  };
}

/** The current minute, so that figures roll over without a reload. */
export function useNow(): Instant {
  return useSyncExternalStore(watchClock, thisMinute);
}

export function useToday(): Day {
  return useSyncExternalStore(watchClock, currentDay);
}
