import { act, render, screen, waitFor } from '@testing-library/react-native';
import { format } from 'node:util';
import { DeviceEventEmitter, Linking, Modal, Platform } from 'react-native';
import { App } from '../../App';
import { setClock } from './clock';
import { press } from './user';

const complaints: string[] = [];

beforeAll(() => {
  setClock();
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...words) => {
      complaints.push(format(...words));
    });
  }
});
afterEach(() => expect(complaints.splice(0)).toEqual([]));
afterAll(() => jest.useRealTimers());

/** Starts the app with whatever the last start left on the phone. */
export function launch(): void {
  render(<App />, { unstable_validateStringsRenderedWithinText: true });
}

export async function openLink(url: string): Promise<void> {
  const [, hear] = jest.mocked(Linking.addEventListener).mock.lastCall;
  await act(async () => hear({ url }));
}

export function modals() {
  return screen.UNSAFE_queryAllByType(Modal);
}

/** By the system's button on Android, which goes to the top modal if there is one. */
export async function goBack(): Promise<void> {
  if (Platform.OS === 'ios') return press('Back');
  const top = modals().at(-1);
  await act(async () =>
    top ? top.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

export async function untilLoaded(): Promise<void> {
  await waitFor(() => expect(screen.queryAllByLabelText('Loading')).toHaveLength(0));
}
