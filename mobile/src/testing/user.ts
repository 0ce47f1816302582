import { configure, screen, userEvent } from '@testing-library/react-native';

// Generous: a screen's first render also compiles the React Native modules that it uses.
configure({ asyncUtilTimeout: 30_000 });

const user = userEvent.setup();

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await user.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fill(label: string, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText(label), text);
}
