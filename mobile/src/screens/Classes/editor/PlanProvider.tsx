import { applyChanges } from '@classbook/core/edits/change';
import { Refusal } from '@classbook/core/refusal';
import { checkShape } from '@classbook/core/sessions/checks';
import { findClashes, type Clash } from '@classbook/core/sessions/clashes';
import { fallsIn } from '@classbook/core/sessions/planTimeOff';
import type { PriceList } from '@classbook/core/sessions/pricing';
import { reached } from '@classbook/core/sessions/revise';
import type { Session } from '@classbook/core/sessions/session';
import { byStart } from '@classbook/core/sessions/standing';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import type { Studio } from '@classbook/core/studios/studio';
import { addDays } from '@classbook/core/time/days';
import { createContext, useDeferredValue, useMemo, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useSessions } from '../../../data/sessions';
import { useToday } from '../../../device/clock';
import { planEditedClass, planNewClass } from './classChanges';
import type { ClassEntry, ClassFormHandle, ClassSchema } from './classForm';

/** What saving the form as it stands would leave in the schedule. */
interface Plan {
  planned: Session[];
  clashes: Clash[];
  /** Time off that a planned class would run in. */
  absence: TimeOff | undefined;
  studios: readonly Studio[];
}

export const PlanContext = createContext<Plan>({
  planned: [],
  clashes: [],
  absence: undefined,
  studios: [],
});

// No word changes a class's time or pay, so typing one plans nothing again.
const NO_WORDS = { title: 'Class', discipline: '', coveredFor: '', clientName: '', notes: '' };

interface Inputs {
  /** Null for a new class. */
  session: Session | null;
  series: readonly Session[] | undefined;
  prices: PriceList;
  timeOff: readonly TimeOff[];
}

/** Nothing while the form would be refused: saving gives the reason. */
function plannedBy(
  entry: ClassEntry,
  { session, series = [], prices, timeOff }: Inputs,
): Session[] {
  try {
    const planned = session
      ? applyChanges(
          reached(session, { ...entry, series }),
          planEditedClass(session, entry, series, prices),
        )
      : applyChanges([], planNewClass('preview', entry, prices, timeOff));
    planned.forEach(checkShape);
    return planned.sort(byStart);
  } catch (error) {
    if (error instanceof Refusal) return [];
    throw error;
  }
}

interface Props extends Inputs {
  form: ClassFormHandle;
  schema: ClassSchema;
  children: ReactNode;
}

export function PlanProvider({ form, schema, children, ...inputs }: Props): ReactElement {
  const { session, series, prices, timeOff } = inputs;
  const today = useToday();
  const typed = useWatch({ control: form.control, compute: (all) => ({ ...all, ...NO_WORDS }) });
  // The form answers first, on opening too.
  const values = useDeferredValue<typeof typed | null>(typed, null);
  const zone = (values ?? typed).timeZone;
  const planned = useMemo(() => {
    const entry = values && schema.safeParse(values).data;
    return entry ? plannedBy(entry, { session, series, prices, timeOff }) : [];
  }, [schema, values, session, series, prices, timeOff]);

  // Dates in UTC, so two days either side cover every zone and any class that runs overnight.
  const { data: around } = useSessions({
    from: addDays(planned[0]?.start.slice(0, 10) ?? today, -2),
    to: addDays(planned.at(-1)?.end.slice(0, 10) ?? today, 2),
  });
  const plan = useMemo(() => {
    const running = planned.filter(({ status }) => status !== 'cancelled');
    return {
      planned,
      clashes: findClashes(planned, around ?? []),
      absence: timeOff.find((absence) => running.some(fallsIn(absence, zone))),
      studios: prices.studios,
    };
  }, [planned, around, timeOff, zone, prices.studios]);

  return <PlanContext value={plan}>{children}</PlanContext>;
}
