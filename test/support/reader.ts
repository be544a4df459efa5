import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressElement } from './render-app';

/** The height that native-view-mocks.js gives every row. */
const rowHeight = 40;

export function getVerseRow(verse) {
  return screen.getByLabelText(new RegExp(`^${verse} `));
}

export async function pressVerses(...verses) {
  for (const verse of verses) await pressElement(getVerseRow(verse));
}

export function getChapterHeading(name) {
  return screen.getByRole('heading', { name });
}

export async function scrollToVerse(verse) {
  fireEvent.scroll(screen.getByTestId('chapter-list'), {
    nativeEvent: {
      contentOffset: { x: 0, y: (verse - 1) * rowHeight },
      contentSize: { width: 390, height: 176 * rowHeight },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await advanceTime();
}
