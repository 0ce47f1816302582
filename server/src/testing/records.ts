export const features = Object.values(
  import.meta.glob('../features/**/*.isolation.ts', { eager: true }),
);

/** A new instructor with some of every feature's records, which have `mark` in their text. */
export async function instructorWithRecords(server, mark) {
  const client = await server.signUp({ displayName: mark, businessDetails: mark });
  const records = {};
  for (const { seed } of features) Object.assign(records, await seed?.(client, mark, server));
  return { client, records };
}
