import { act, renderHook } from '@testing-library/react-native';

import { useCountdown } from './use-countdown';

beforeEach(() => jest.useFakeTimers());

function renderRunningCountdown(onFinish = jest.fn()) {
  const { result } = renderHook(() => useCountdown(60_000, onFinish));
  act(() => result.current.toggleCountdown());
  return result;
}

function advanceTimers(durationMs) {
  act(() => jest.advanceTimersByTime(durationMs));
}

test('onFinish is called once at the deadline', () => {
  const onFinish = jest.fn();
  const countdown = renderRunningCountdown(onFinish);

  advanceTimers(61_000);

  expect(countdown.current).toMatchObject({ status: 'finished', remainingMs: 0 });
  expect(onFinish).toHaveBeenCalledTimes(1);
});

test('time during a pause does not count', () => {
  const countdown = renderRunningCountdown();
  advanceTimers(10_000);

  act(() => countdown.current.toggleCountdown());
  advanceTimers(300_000);
  act(() => countdown.current.toggleCountdown());
  advanceTimers(10_000);

  expect(countdown.current).toMatchObject({ status: 'running', remainingMs: 40_000 });
});

test('time counts while timers are suspended', () => {
  const countdown = renderRunningCountdown();

  jest.setSystemTime(Date.now() + 44_000);
  advanceTimers(1000);

  expect(countdown.current.remainingMs).toBe(15_000);
});

test('a finished countdown restarts from its full duration', () => {
  const countdown = renderRunningCountdown();
  advanceTimers(60_000);

  act(() => countdown.current.toggleCountdown());

  expect(countdown.current).toMatchObject({ status: 'running', remainingMs: 60_000 });
});
