import { act, render, screen, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { App } from '../../App';
import { setClock } from './clock';
import { modals, press } from './user';

/** These speak of the test renderer, which has no native views and meets real replies and timers. */
const OF_THE_RENDERER = /not wrapped in act|find the scrollable node handle/;
const complaints: string[] = [];

// A phone ends an app's timers along with it. Left running here, they would hold Jest open.
const timers = [];
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...details) => {
    timers.push(start(...details));
    return timers.at(-1);
  };
}

beforeAll(() => {
  setClock();
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      if (!OF_THE_RENDERER.test(format(...words))) complaints.push(format(...words));
    });
  }
});
afterEach(() => expect(complaints.splice(0)).toEqual([]));
afterAll(() => {
  jest.useRealTimers();
  timers.forEach(clearTimeout);
});

/** Starts the app with whatever the last start left on the phone. */
export function launch(): void {
  render(<App />);
}

export async function openLink(url: string): Promise<void> {
  const [, hear] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => hear({ url }));
}

/** By the system's button on Android, which goes to the top modal if there is one. */
export async function goBack(): Promise<void> {
  if (Platform.OS === 'ios') return press('Back');
  const top = modals().at(-1);
  await act(async () =>
    top ? top.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

/** Text outside a Text, which a browser draws and a phone refuses. */
function strayText(node, isInText = false): string[] {
  if (typeof node === 'string') return isInText ? [] : [node];
  const holdsText = isInText || /Text|TSpan/.test(node.type);
  return (node.children ?? []).flatMap((child) => strayText(child, holdsText));
}

export async function untilLoaded(): Promise<void> {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading').length).toBe(0));
  expect(strayText(screen.toJSON())).toEqual([]);
}
