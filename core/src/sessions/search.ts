import type { Session } from './session';

/** Text as it is compared in a search: case, accents and the style of apostrophe do not count. */
export function searchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

export function searchTextOf({ title, clientName, coveredFor }: Session): string {
  return searchKey([title, clientName, coveredFor].join('\n'));
}
