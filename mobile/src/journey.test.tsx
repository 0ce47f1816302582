import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { launch } from './testing/phone';
import { fill, press } from './testing/user';

async function signUpAndOnboard() {
  await fill('E-mail', 'ann@example.test');
  await fill('Password', 'correct horse battery');
  await press('Create account');

  await fill('Display name', 'Ann Lee');
  await press('Next');
  await screen.findByText('What are you paid in?');
  await press('Skip');
  await fill('Default rate', '30');
  await press('Next');
  await fill('Studio name', 'Studio A');
  await press('Next');
}

async function addClassToday(title, start, end, rate) {
  await press('Add class');
  await press(/^Studio: /);
  await press('Studio A', 'radio');
  await fill('Title', title);
  await fill('Start', start);
  await fill('End', end);
  await fill('Rate', rate);
  await press('Save class');
  await screen.findByRole('tab', { name: 'Schedule', selected: true });
}

it('takes a new instructor from signing up to seeing her income', async () => {
  launch();
  await signUpAndOnboard();
  await screen.findByRole('button', { name: /^This week’s earnings: £0\.00/ });
  await press('Schedule', 'tab');
  await screen.findByText('Add your first class');

  await addClassToday('Morning Flow', '09:00', '10:00', '');
  await addClassToday('Reformer', '18:00', '19:00', '40');

  await press('Home', 'tab');
  await screen.findByText('1 class needs confirming');
  await press(/^Morning Flow/);
  await press('Mark taught');
  await screen.findByRole('button', { name: 'Undo taught' });
  await press('Back');

  await press('Invoices', 'tab');
  await press('Invoice Studio A, 1 class, £30.00');
  await press('Create draft');
  await press('Send');
  await press('Go on without');
  await screen.findByRole('button', { name: 'Resend', disabled: false });
  const [[sharedUri]] = jest.mocked(shareAsync).mock.calls;
  expect(sharedUri).toMatch(/INV-0001 Studio A\.pdf$/);
  expect(Buffer.from(await new File(sharedUri).bytes()).toString('latin1')).toMatch(/^%PDF-/);

  await press('Record payment');
  await fill('Amount', '20');
  await press('Save payment');
  await screen.findAllByText(/part.paid/i);
  await press('Back');

  await press('Earnings', 'tab');
  for (const figure of ['Total: £70.00', 'Actual: £30.00', 'Forecast: £40.00', 'Paid: £20.00']) {
    expect(await screen.findByLabelText(figure, { exact: false })).toBeOnTheScreen();
  }
});
