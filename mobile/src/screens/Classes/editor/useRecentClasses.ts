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

/** A rate copied from a recent class, and the kind of class that it was copied for. */
interface Loan {
  rate: string;
  likeness: string;
}

const likenessOf = ({ type, studioId, title }: ClassValues): string =>
  [type, studioId, title].join();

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
  const [type, studioId, title] = useWatch({
    control: form.control,
    name: ['type', 'studioId', 'title'],
  });
  const { data } = useSessions({
    from: addDays(today, -DAYS_BACK),
    to: addDays(today, DAYS_AHEAD),
  });
  const [taken, setTaken] = useState<Session | null>(null);
  const model = taken?.title === title ? taken : null;
  const loan = useRef<Loan | null>(null);

  const pool = useMemo(() => {
    const archived = new Set(studios.filter((studio) => studio.archived).map(({ id }) => id));
    return (data ?? []).filter((session) => !archived.has(session.studioId ?? ''));
  }, [data, studios]);
  const offered = useMemo(
    () => recentClasses(pool, { type, studioId: studioId || null }, now),
    [pool, type, studioId, now],
  );

  // A rate that came with a class must not stay, unnoticed, on a different one.
  useEffect(() => {
    const values = form.getValues();
    if (!loan.current || loan.current.likeness === likenessOf(values)) return;
    if (values.rate === loan.current.rate) fillIn(form, { rate: '' });
    loan.current = null;
  }, [form, type, studioId, title]);

  function fillFrom(session: Session, extra: Partial<ClassValues>): void {
    const filled = { ...extra, title: session.title, discipline: session.discipline };
    const values = { ...form.getValues(), ...filled };
    fillIn(form, { ...filled, ...timesLike(session, values) });
    if (values.rate === '' || values.rate === loan.current?.rate) {
      // A rate from a pay rule is left blank, so that today's rule gives it.
      const rate =
        session.rateSource === 'typed' && session.type === values.type ? session.rate : '';
      loan.current = { rate, likeness: likenessOf(values) };
      fillIn(form, { rate });
    }
    setTaken(session);
  }

  function take(session: Session): void {
    fillFrom(session, {
      ...(studioId === '' && { type: session.type, studioId: session.studioId ?? '' }),
      ...(session.coveredFor && { coveredFor: session.coveredFor }),
      ...(session.clientName && { clientName: session.clientName }),
    });
  }

  function guessFor(chosenId: string): void {
    if (type === 'private' || (!model && title !== '')) return;
    const [likeliest] = recentClasses(pool, { type, studioId: chosenId }, now);
    if (likeliest) fillFrom(likeliest, {});
  }

  return { offered, model, take, guessFor };
}
