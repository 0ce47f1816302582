export const open = ['POST /auth/sign-up', 'POST /auth/sign-in'];

export const probes = {
  'POST /auth/sign-out': () => [['/auth/sign-out', undefined, 204]],
};
