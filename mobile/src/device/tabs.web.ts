/** Runs work while no other tab is running any of the same name. Plain HTTP has no locks. */
export async function exclusively(name: string, work: () => Promise<void>): Promise<void> {
  await ('locks' in navigator ? navigator.locks.request(name, work) : work());
}

/** Reports each key that another tab writes or removes, until the returned function is called. */
export function watchOtherTabs(onWrite: (key: string) => void): () => void {
  const listener = ({ key }: StorageEvent): void => onWrite(key ?? '');
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
