import Feather from '@expo/vector-icons/Feather';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions, Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { AppProviders } from '@/shell/app-providers';

const appStateListeners = new Set();

export function setWindowSize(width, height) {
  const dimensions = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

beforeAll(() => Feather.loadFont());

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8, 7, 5) });
  setWindowSize(390, 844);
  AppState.addEventListener.mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Advances the clock, then lets the queries, effects and frames that follow from it finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
    await act(() => jest.advanceTimersByTimeAsync(17));
  }
}

/** Launches the app at 07:05 on 8 January 2027, unless the test has set another time. */
export async function renderApp(services, initialUrl = '/') {
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  await advanceTime();
}

export async function relaunchApp(services, initialUrl = '/') {
  screen.unmount();
  await renderApp(services, initialUrl);
}

export async function setAppState(status) {
  act(() => appStateListeners.forEach((listener) => listener(status)));
  await advanceTime();
}

export async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime();
}

export function pressControl(name, role = 'button') {
  return pressElement(screen.getByRole(role, { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Confirms `value` in the open date or time picker. */
export async function pickDateTime(value) {
  fireEvent(screen.getByTestId('date-time-picker'), 'change', value);
  await advanceTime();
  if (Platform.OS !== 'ios') return;
  // An editor's header can have a Done button too.
  await pressElement(screen.getAllByRole('button', { name: i18n.t('actions.done') }).at(-1));
}
