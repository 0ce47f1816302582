// Browsers have no keychain.
export const readSecret = async (key: string): Promise<string | null> => localStorage.getItem(key);
export const keepSecret = async (key: string, value: string): Promise<void> =>
  localStorage.setItem(key, value);
export const forgetSecret = async (key: string): Promise<void> => localStorage.removeItem(key);
