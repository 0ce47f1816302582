import { applyChanges } from '@classbook/core/edits/change';
import type { Edit } from '@classbook/core/edits/edit';
import type { Session } from '@classbook/core/sessions/session';
import type { TimeOff } from '@classbook/core/sessions/timeOff';
import type { Studio } from '@classbook/core/studios/studio';
import { ownKey, queryClient, rewriteCached } from '../client/cache';

/** Classes are cached by the UTC month of their start, so that a change of zone moves none. */
export const monthOf = (instant: string): string => instant.slice(0, 7);
export const monthKey = (month: string): string[] => ['sessions', 'month', month];
export const OUTSTANDING_KEY = ['sessions', 'list', 'outstanding'];

/** Writes an accepted edit into the cache, so that it still shows once it leaves the outbox. */
export async function absorb({ studios = [], timeOff = [], sessions = [] }: Edit): Promise<void> {
  // A reply already on its way may be from before the edit.
  await queryClient.cancelQueries({ queryKey: ownKey(['sessions']) });
  await queryClient.cancelQueries({ queryKey: ownKey(['studios']) });
  await rewriteCached<Studio[]>(ownKey(['studios']), (cached) => applyChanges(cached, studios));
  await rewriteCached<TimeOff[]>(ownKey(['sessions', 'timeOff']), (cached) =>
    applyChanges(cached, timeOff),
  );

  const starts = sessions.flatMap((change) => [
    change.record.start,
    ...(change.op === 'update' && change.set.start ? [change.set.start] : []),
  ]);
  for (const month of new Set(starts.map(monthOf))) {
    await rewriteCached<Session[]>(ownKey(monthKey(month)), (cached) =>
      applyChanges(cached, sessions).filter(({ start }) => monthOf(start) === month),
    );
  }
  const withEdit = (cached: Session[]): Session[] => applyChanges(cached, sessions);
  await rewriteCached(ownKey(OUTSTANDING_KEY), withEdit);
  queryClient.setQueriesData<Session[]>(
    { queryKey: ownKey(['sessions', 'list']) },
    (cached) => cached && withEdit(cached),
  );
}
