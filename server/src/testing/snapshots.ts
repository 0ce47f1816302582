// Rows that others refer to go back first.
const REFERRED_TO = ['instructors', 'studios', 'invoices'];

/** Reads, and puts back, every row of every table that belongs to one instructor. */
export async function snapshotsOf(db) {
  const owned = (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === 'instructorId'))
    .map(({ name }) => name);
  const tables = [...new Set([...REFERRED_TO, ...owned])];
  const inOrder = (a, b) => JSON.stringify(a).localeCompare(JSON.stringify(b));

  return {
    async take(instructorId) {
      const rows = {};
      for (const table of tables) {
        const owner = table === 'instructors' ? 'id' : 'instructorId';
        const query = db.selectFrom(table).selectAll().where(owner, '=', instructorId);
        rows[table] = (await query.execute()).sort(inOrder);
      }
      return rows;
    },
    restore: (instructorId, rows) =>
      db.transaction().execute(async (transaction) => {
        await transaction.deleteFrom('instructors').where('id', '=', instructorId).execute();
        for (const table of tables.filter((name) => rows[name].length > 0)) {
          await transaction.insertInto(table).values(rows[table]).execute();
        }
      }),
  };
}
