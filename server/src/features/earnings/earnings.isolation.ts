// A report holds sums and no text, so earnings.test.ts checks that another's are not in them.
export const probes = {
  'GET /earnings': () => [['/earnings?from=2026-01-01&to=2027-12-31', undefined, 200]],
};
