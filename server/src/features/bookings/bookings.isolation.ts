export const probes = { 'GET /events': () => [['/events', undefined, 200]] };
