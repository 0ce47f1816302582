// A phone runs one copy of the app, so there is nobody to wait for or to hear from.
export const exclusively = (_name: string, work: () => Promise<void>): Promise<void> => work();

export function watchOtherTabs(_onWrite: (key: string) => void): () => void {
  return () => undefined;
}
