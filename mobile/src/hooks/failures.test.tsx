import { invalid } from '@classbook/core/refusal';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { useController, useForm } from 'react-hook-form';
import { Pressable, Text } from 'react-native';
import { api } from '../data/client/api';
import { useGrantStore } from '../data/client/grant';
import { press } from '../testing/user';
import { useAnnouncement } from './announcements';
import { useAction } from './useAction';
import { useFormSave } from './useFormSave';

const signInAs = (accountId) => useGrantStore.setState({ grant: { accountId, token: accountId } });

function Until({ control }) {
  const { error } = useController({ control, name: 'until' }).fieldState;
  return <Text>Beside the field: {error?.message}</Text>;
}

function RefusedForm({ showsField }) {
  const form = useForm({ defaultValues: { until: '' } });
  const refuse = () => Promise.reject(invalid('until', 'Too late.'));
  const { submit } = useFormSave(form, refuse, jest.fn());
  return (
    <>
      {showsField && <Until control={form.control} />}
      <Text>At the foot: {form.formState.errors.root?.message}</Text>
      <Pressable role="button" aria-label="Save" onPress={submit} />
    </>
  );
}

test('a refusal goes beside its field, or to the foot once that field is hidden', async () => {
  await render(<RefusedForm showsField />);
  await press('Save');
  await screen.findByText('Beside the field: Too late.');

  await screen.rerender(<RefusedForm showsField={false} />);
  await press('Save');
  await screen.findByText('At the foot: Too late.');
});

test('a failure that comes after she has left its screen is announced', async () => {
  signInAs('ann');
  const { result, unmount } = await renderHook(useAction);
  let fail, running;
  await act(() => {
    running = result.current.run(() => new Promise((_, reject) => (fail = reject)));
  });
  await unmount();
  fail(new Error('The server is busy.'));

  expect(await running).toBe(false);
  expect(useAnnouncement.getState().current?.message).toMatch(/The server is busy/);
});

test('a reply is withheld from an account that signed in while it was on its way', async () => {
  signInAs('ann');
  const reply = api.get('/health');
  signInAs('bea');
  await expect(reply).rejects.toThrow('Another account');
});
