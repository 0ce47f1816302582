const SPACE_PRESSES = ['radio', 'checkbox', 'switch', 'tab'];
const ARROW_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function neighbourOf(control: HTMLElement, step: number): HTMLElement | undefined {
  const group = control.closest('[role=radiogroup], [role=tablist]');
  const members = [...(group?.querySelectorAll<HTMLElement>('[role=radio], [role=tab]') ?? [])];
  const index = members.indexOf(control);
  return index === -1 ? undefined : members.at((index + step) % members.length);
}

function answer(event: KeyboardEvent): void {
  const { key, target, altKey, metaKey, repeat } = event;
  if (!(target instanceof HTMLElement) || altKey || metaKey) return;
  if (!SPACE_PRESSES.includes(target.getAttribute('role') ?? '')) return;
  const step = ARROW_STEPS[key];
  const neighbour = step ? neighbourOf(target, step) : undefined;
  if (key !== ' ' && !neighbour) return;
  event.preventDefault();
  if (neighbour) neighbour.focus();
  else if (!repeat) target.click();
}

/** react-native-web gives Space to buttons alone, and arrows to nothing. Returns the way to stop. */
export function answerKeys(): () => void {
  addEventListener('keydown', answer, true);
  return () => removeEventListener('keydown', answer, true);
}
