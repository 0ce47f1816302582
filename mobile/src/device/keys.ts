/** A phone's controls answer an attached keyboard by themselves. */
export function answerKeys(): () => void {
  return () => undefined;
}
