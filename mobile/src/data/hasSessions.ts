import { useView } from './replica/useView';

/** Whether she has any class at all, on any date, queued or not. Undefined until that is known. */
export function useHasSessions(): boolean | undefined {
  return useView(({ head, months, sessionsIn }) =>
    head ? months.some((month) => sessionsIn(month)?.length !== 0) : undefined,
  );
}
