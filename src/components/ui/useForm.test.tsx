import { act, renderHook } from '@testing-library/react-native';
import type { TextInputInstance } from 'react-native';
import { z } from 'zod/v3';

import { useForm } from './useForm';

const schema = z.object({
  title: z.string().trim().min(1, 'Enter a title.'),
  notes: z.string().max(3, 'Too long.'),
});

async function renderForm(options = {}) {
  const { result } = await renderHook(() => useForm(schema, { title: '', notes: '' }, options));
  return result;
}

it('shows no error for an edit before the first submit', async () => {
  const form = await renderForm();

  await act(() => form.current.setValue('notes', 'long'));

  expect(form.current.errors).toEqual({});
});

it('shows the error of the edited field alone with shouldValidateOnChange', async () => {
  const form = await renderForm({ shouldValidateOnChange: true });

  await act(() => form.current.setValue('notes', 'long'));

  expect(form.current.errors).toEqual({ notes: 'Too long.' });
});

it('focuses the first invalid field of a failed submit', async () => {
  const form = await renderForm();
  const focusedNames: string[] = [];
  for (const name of ['notes', 'title'] as const) {
    const input = { focus: () => void focusedNames.push(name) };
    form.current.registerInput(name, input as TextInputInstance);
  }
  await act(() => form.current.setValue('notes', 'long'));

  await act(() => form.current.validateValues());

  expect(focusedNames).toEqual(['title']);
});

it('clears an error once its field is corrected', async () => {
  const form = await renderForm();
  await act(() => form.current.validateValues());
  expect(form.current.errors).toEqual({ title: 'Enter a title.' });

  await act(() => form.current.setValue('title', 'Pay rent'));

  expect(form.current.errors).toEqual({});
});

it('rechecks every edit after a submit', async () => {
  const form = await renderForm();
  await act(() => form.current.validateValues());

  await act(() => form.current.setValue('notes', 'long'));

  expect(form.current.errors.notes).toBe('Too long.');
});

it('submits the latest values through the handlers of an earlier render', async () => {
  const { setValue, validateValues } = (await renderForm()).current;

  await act(() => setValue('title', ' Pay rent '));
  await act(() => setValue('notes', 'May'));

  expect(await act(validateValues)).toEqual({ title: 'Pay rent', notes: 'May' });
});
