import Feather from '@expo/vector-icons/Feather';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { LocaleContext } from '@/contexts/locale-context';
import { i18n } from '@/i18n/i18n';

import { ReferencePicker } from './reference-picker';

beforeAll(() => Promise.all([Feather.loadFont(), i18n.changeLanguage('zh-Hans')]));

function renderPicker(props = {}) {
  const onSelect = jest.fn();
  render(
    <LocaleContext value={{ language: 'zh-Hans', script: 'simplified' }}>
      <ReferencePicker onSelect={onSelect} {...props} />
    </LocaleContext>
  );
  return onSelect;
}

function pressButtons(...names) {
  for (const name of names) fireEvent.press(screen.getByRole('button', { name }));
}

function submitText(text) {
  fireEvent.changeText(screen.getByLabelText('经文出处'), text);
  fireEvent(screen.getByLabelText('经文出处'), 'submitEditing');
}

describe('ReferencePicker', () => {
  test.each(['grid', 'list'])('selects a chapter in two taps in the %s layout', (layout) => {
    const onSelect = renderPicker({ layout });

    pressButtons('路得记', '第 2 章');

    expect(onSelect).toHaveBeenCalledWith(
      { book: 8, chapter: 2, verseStart: 1, verseEnd: 23 },
      'chapter'
    );
  });

  test('opens at the current chapter', () => {
    renderPicker({ currentChapter: { book: 43, chapter: 3 } });

    expect(screen.getByRole('button', { name: '第 3 章' })).toBeSelected();
  });

  test('asks for the verse on request', () => {
    const onSelect = renderPicker();

    pressButtons('选择节数', '路得记', '第 1 章', '第 16 节');

    expect(onSelect.mock.calls).toEqual([
      [{ book: 8, chapter: 1, verseStart: 16, verseEnd: 16 }, 'verse'],
    ]);
  });

  test('selects a whole book', () => {
    const onSelectBook = jest.fn();
    renderPicker({ onSelectBook });

    pressButtons('路得记', '整卷');

    expect(onSelectBook).toHaveBeenCalledWith(8);
  });

  test('expands a typed reference to whole merged verses', () => {
    const onSelect = renderPicker();

    submitText('诗８：７');

    expect(onSelect).toHaveBeenCalledWith(
      { book: 19, chapter: 8, verseStart: 6, verseEnd: 8 },
      'verse'
    );
  });

  test.each([
    ['约22:1', '约翰福音只有 21 章'],
    ['诗151', '诗篇只有 150 篇'],
    ['约3:37', '约翰福音第 3 章只有 36 节'],
    ['爱', /^认不出这个出处/],
  ])('says why %s is refused', (text, expectedMessage) => {
    const onSelect = renderPicker();

    submitText(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(onSelect).not.toHaveBeenCalled();
  });
});
