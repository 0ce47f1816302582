import { api } from './client/api';
import { useRead } from './client/useRead';

/** Whether the server holds any class at all, on any date. Undefined until that is known. */
export function useHasSessions(): boolean | undefined {
  return useRead(['sessions', 'any'], async () => {
    const { items } = await api.get<{ items: unknown[] }>('/sessions', { limit: 1 });
    return items.length > 0;
  }).data;
}
