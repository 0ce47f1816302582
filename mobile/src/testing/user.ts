import { configure, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

// Generous: a screen's first render also compiles the React Native modules that it uses.
configure({ asyncUtilTimeout: 30_000 });

const user = userEvent.setup();

export const modals = () => screen.UNSAFE_queryAllByType(Modal);

/** Only what a finger could reach: a modal covers all that is beneath it. */
const reachable = () => within(modals().at(-1) ?? screen.UNSAFE_root);

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await user.press(await waitFor(() => reachable().getByRole(role, { name, disabled: false })));
}

export async function fill(label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}
