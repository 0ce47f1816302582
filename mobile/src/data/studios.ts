import type { Studio } from '@classbook/core/studios/studio';
import type { Loadable } from '../loadable';
import { useSynced, useView } from './replica/useView';

export function useStudios(): Loadable<Studio[]> {
  const studios = useView((view) => view.studios);
  return useSynced(studios, studios === undefined);
}
