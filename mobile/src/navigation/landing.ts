import type { InitialState } from '@react-navigation/native';
import type { StackRoutes } from './routes';

let landing: { above?: keyof StackRoutes } | null = null;
let wasIn = false;

/** After the next sign-in, starts afresh rather than at the link that brought her. */
export function landAfterSignIn(above?: keyof StackRoutes): void {
  landing = { above };
}

export function landingOn(first: keyof StackRoutes): InitialState | undefined {
  if (!landing) return undefined;
  const names = first === 'Tabs' && landing.above ? [first, landing.above] : [first];
  return { routes: names.map((name) => ({ name })) };
}

export function hasLanded(): void {
  landing = null;
  wasIn = true;
}

/** A phone offers the link that started the app again and again, such as after signing out. */
export function isLaunchLinkSpent(): boolean {
  return wasIn;
}
