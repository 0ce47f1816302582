import type { Session } from '@classbook/core/sessions/session';
import { recentClasses } from '@classbook/core/sessions/recent';
import type { Studio } from '@classbook/core/studios/studio';
import { addDays, minutesBetween } from '@classbook/core/time/days';
import { readTypedClock } from '@classbook/core/time/typedClock';
import { wallClockOf } from '@classbook/core/time/zones';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useSessions } from '../../../data/sessions';
import { useNow, useToday } from '../../../device/clock';
import { fillIn, type ClassFormHandle, type ClassValues } from './classForm';
import { timesFrom } from './classValues';

const DAYS_BACK = 90;
const DAYS_AHEAD = 28;

interface RecentClasses {
  offered: Session[];
  /** The one that the form was last filled from, until its title is retyped. */
  model: Session | null;
  take: (session: Session) => void;
  /** Fills in a studio's likeliest class, unless she has typed a title of her own. */
  guessFor: (studioId: string) => void;
}

/** The start stays where she put it, and so does an end that she typed. */
function timesLike(session: Session, values: ClassValues): Partial<ClassValues> {
  const start = values.isStartChosen
    ? readTypedClock(values.start)
    : wallClockOf(session.start, values.timeZone).minutes;
  if (start === null || values.keptLength === null) return {};
  return timesFrom(start, minutesBetween(session.start, session.end));
}

export function useRecentClasses(form: ClassFormHandle, studios: readonly Studio[]): RecentClasses {
  const [today, now] = [useToday(), useNow()];
  const [type, studioId] = useWatch({ control: form.control, name: ['type', 'studioId'] });
  const { data } = useSessions({ from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD) });
  const [model, setModel] = useState<Session | null>(null);
  const isRateBorrowed = useRef(false);

  const pool = useMemo(() => {
    const archived = new Set(studios.filter((studio) => studio.archived).map(({ id }) => id));
    return (data ?? []).filter((session) => !archived.has(session.studioId ?? ''));
  }, [data, studios]);
  const offered = useMemo(
    () => recentClasses(pool, { type, studioId: studioId || null }, now),
    [pool, type, studioId, now],
  );

  // A rate that came with a class must not stay, unnoticed, on a different one.
  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ name, type: event }) => {
          if (event !== 'change') return;
          if (name === 'rate') isRateBorrowed.current = false;
          if (name === 'title') setModel(null);
          if (isRateBorrowed.current && ['title', 'type', 'studioId'].includes(name ?? '')) {
            isRateBorrowed.current = false;
            fillIn(form, { rate: '' });
          }
        },
      }),
    [form],
  );

  function fillFrom(session: Session, extra: Partial<ClassValues>): void {
    const values = { ...form.getValues(), ...extra };
    const { title, discipline, rateSource } = session;
    fillIn(form, { ...extra, title, discipline, ...timesLike(session, values) });
    if (values.rate === '' || isRateBorrowed.current) {
      // A rate from a pay rule is left blank, so that today's rule gives it.
      isRateBorrowed.current = rateSource === 'typed' && session.type === values.type;
      fillIn(form, { rate: isRateBorrowed.current ? session.rate : '' });
    }
    setModel(session);
  }

  function take(session: Session): void {
    fillFrom(session, {
      ...(studioId === '' && { type: session.type, studioId: session.studioId ?? '' }),
      ...(session.coveredFor && { coveredFor: session.coveredFor }),
      ...(session.clientName && { clientName: session.clientName }),
    });
  }

  function guessFor(chosenId: string): void {
    if (type === 'private' || (!model && form.getValues('title') !== '')) return;
    const [likeliest] = recentClasses(pool, { type, studioId: chosenId }, now);
    if (likeliest) fillFrom(likeliest, {});
  }

  return { offered, model, take, guessFor };
}
