/** The problem when there is no connection, and no copy to fall back on. */
export const NOT_ON_DEVICE = 'This is not on this device, so it needs a connection.';

/** Data on its way. With both data and a problem, the data is the last that was seen. */
export interface Loadable<Data> {
  data: Data | undefined;
  problem: string | null;
  retry: () => Promise<unknown>;
}

/** Has data only once every part has, so that a missing part never reads as zero. */
export function allOf<Data extends object>(parts: {
  [Name in keyof Data]: Loadable<Data[Name]>;
}): Loadable<Data> {
  const entries = Object.entries<Loadable<unknown>>(parts);
  const isComplete = entries.every(([, { data }]) => data !== undefined);
  return {
    data: isComplete
      ? (Object.fromEntries(entries.map(([name, { data }]) => [name, data])) as Data)
      : undefined,
    problem: entries.find(([, { problem }]) => problem)?.[1].problem ?? null,
    retry: () => Promise.all(entries.map(([, { retry }]) => retry())),
  };
}
