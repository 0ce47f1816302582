import { compareText } from '../collections';
import { searchKey } from '../sessions/search';
import type { Studio } from './studio';

export function byName(a: Studio, b: Studio): number {
  return compareText(searchKey(a.name), searchKey(b.name)) || compareText(a.id, b.id);
}
