/** A phone has the native driver that animations ask for. */
export function settleNativeDriver(): void {}
