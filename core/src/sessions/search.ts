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

/** Finds text in a class's title, its client, the instructor covered or its studio's name. */
export function matcherFor(
  text: string,
  studios: readonly { id: string; name: string }[],
): (session: Session) => boolean {
  const key = searchKey(text);
  const studioIds = studiosNamed(text, studios);
  return (session) =>
    (session.studioId !== null && studioIds.includes(session.studioId)) ||
    searchTextOf(session).includes(key);
}

export function studiosNamed(
  text: string,
  studios: readonly { id: string; name: string }[],
): string[] {
  const key = searchKey(text);
  return studios.filter(({ name }) => searchKey(name).includes(key)).map(({ id }) => id);
}
