/** On a phone the app is installed already, and its store brings new releases. */
export function keepAppOnDevice(): void {}
