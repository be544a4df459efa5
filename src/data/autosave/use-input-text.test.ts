import { act, renderHook } from '@testing-library/react-native';

import { useInputText } from './use-input-text';

function renderInputText(initialProps) {
  return renderHook(({ storedText, draftText }) => useInputText(storedText, draftText), {
    initialProps,
  });
}

function renderEditedInputText() {
  const hook = renderInputText({ storedText: 'stored' });
  act(() => {
    hook.result.current.setTypedText('typed');
    hook.rerender({ storedText: 'stored', draftText: 'typed' });
  });
  return hook;
}

test('an unsaved draft is the initial text', () => {
  const { result } = renderInputText({ storedText: 'stored', draftText: 'unsaved' });

  expect(result.current).toMatchObject({ text: 'unsaved' });
});

test('saving the typed text does not change the revision', () => {
  const { result, rerender } = renderEditedInputText();

  rerender({ storedText: 'typed' });

  expect(result.current).toMatchObject({ text: 'typed', revision: 0 });
});

test('a storedText that lags behind the save does not replace the typed text', () => {
  const { result, rerender } = renderEditedInputText();

  rerender({ storedText: 'stored' });

  expect(result.current).toMatchObject({ text: 'typed', revision: 0 });
});

test('a change of storedText reloads an input that has no draft', () => {
  const { result, rerender } = renderInputText({ storedText: 'stored' });

  rerender({ storedText: 'imported' });

  expect(result.current).toMatchObject({ text: 'imported', revision: 1 });
});

test('a change of storedText does not replace an unsaved edit', () => {
  const { result, rerender } = renderEditedInputText();

  rerender({ storedText: 'imported', draftText: 'typed' });

  expect(result.current).toMatchObject({ text: 'typed', revision: 0 });
});

test('a draft from another editor reloads the input', () => {
  const { result, rerender } = renderInputText({ storedText: 'stored' });

  rerender({ storedText: 'stored', draftText: 'unsaved' });

  expect(result.current).toMatchObject({ text: 'unsaved', revision: 1 });
});
