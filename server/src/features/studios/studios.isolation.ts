export const probes = {
  'POST /studios/:id/preview': ({ studio }) => [
    [`/studios/${studio.id}/preview`, { defaultRate: '1' }],
  ],
  'GET /studios/:id/totals': ({ studio }) => [[`/studios/${studio.id}/totals`]],
};
