/** Only a browser has a page to name. */
export function usePageTitle(_title: string): void {}
