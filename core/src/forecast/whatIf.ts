import { applyChanges, remove, update } from '../edits/change';
import type { Edit } from '../edits/edit';
import type { Amount } from '../money/amount';
import { planTimeOff } from '../sessions/planTimeOff';
import type { Session } from '../sessions/session';
import { isSettled } from '../sessions/standing';
import type { TimeOff } from '../sessions/timeOff';
import { flatRule } from '../studios/payRule';
import { planRateChange } from '../studios/rateChange';
import { payOn, type Studio } from '../studios/studio';
import type { Day } from '../time/days';
import { instantAt } from '../time/zones';
import type { Prospects } from './prospects';

/** A whole studio, or one regular class. */
export type Target = { studio: Studio } | { seriesId: string };

export type Scenario =
  | { kind: 'drop'; target: Target; from: Day }
  /** For a studio, `amount` takes the place of its pay a class or an hour, or of its base. */
  | { kind: 'rate'; target: Target; from: Day; amount: Amount }
  | { kind: 'timeOff'; timeOff: TimeOff };

const FOR_GOOD: Day = '2999-12-30';

/** Leaving a studio is time off from it for good: its covers and one-offs stop too. */
function leaving({ id }: Studio, from: Day): TimeOff {
  return { id, from, to: FOR_GOOD, studioIds: [id] };
}

/** The edit that makes a scenario true of these classes. */
export function editFor(
  scenario: Scenario,
  sessions: readonly Session[],
  { prices, zone }: Prospects,
): Edit {
  if (scenario.kind === 'timeOff') return planTimeOff(scenario.timeOff, sessions, zone);
  const { target, from } = scenario;
  if ('studio' in target) {
    if (scenario.kind === 'drop') return planTimeOff(leaving(target.studio, from), sessions, zone);
    const { amount } = scenario;
    const rule = { ...(payOn(target.studio, from) ?? flatRule(amount)), amount, from };
    return planRateChange(target.studio, rule, sessions, prices).edit;
  }
  const start = instantAt(from, 0, zone);
  const reached = sessions.filter(
    (session) =>
      session.seriesId === target.seriesId && session.start >= start && !isSettled(session),
  );
  return {
    sessions: reached.flatMap((session) =>
      scenario.kind === 'drop'
        ? remove(session)
        : update(session, { rate: scenario.amount, rateSource: 'typed' }),
    ),
  };
}

/** Her prospects after a change that is saved nowhere. Her habits stay as they were. */
export function supposing(scenario: Scenario, prospects: Prospects): Prospects {
  const edit = editFor(scenario, prospects.scheduled, prospects);
  const beyond = editFor(scenario, prospects.carried, prospects);
  return {
    ...prospects,
    scheduled: applyChanges(prospects.scheduled, edit.sessions ?? []),
    carried: applyChanges(prospects.carried, beyond.sessions ?? []),
    timeOff: applyChanges(prospects.timeOff, edit.timeOff ?? []),
  };
}
