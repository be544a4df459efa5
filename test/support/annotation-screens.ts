import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Returns the kind and reference of each row of the Notes tab, such as `笔记, 诗篇 23:4`. */
export function getRowTitles() {
  return screen
    .queryAllByLabelText(/^[^,]+, .+ \d+:\d+.*, /)
    .map((row) => row.props.accessibilityLabel.split(', ', 2).join(', '));
}

export async function deleteRow(name) {
  fireEvent(screen.getByLabelText(name), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTime();
}
