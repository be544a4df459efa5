import { useEffect, useEffectEvent, useState } from 'react';

interface Countdown {
  status: 'ready' | 'running' | 'paused' | 'finished';
  durationMs: number;
  remainingMs: number;
  /** Starts, pauses or resumes the countdown. A finished countdown restarts. */
  toggleCountdown: () => void;
  resetCountdown: (durationMs: number) => void;
}

const tickIntervalMs = 200;

/** Compares the clock with a deadline, so that time in the background counts too. */
export function useCountdown(initialDurationMs: number, onFinish: () => void): Countdown {
  const [status, setStatus] = useState<Countdown['status']>('ready');
  const [durationMs, setDurationMs] = useState(initialDurationMs);
  const [remainingMs, setRemainingMs] = useState(initialDurationMs);
  const [deadline, setDeadline] = useState(0);

  const handleTick = useEffectEvent(() => {
    const nextRemainingMs = Math.max(0, deadline - Date.now());
    setRemainingMs(nextRemainingMs);
    if (nextRemainingMs === 0) setStatus('finished');
  });
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (status === 'finished') handleFinish();
    if (status !== 'running') return undefined;
    const timer = setInterval(() => handleTick(), tickIntervalMs);
    return () => clearInterval(timer);
  }, [status]);

  const startCountdown = (): void => {
    const startMs = status === 'finished' ? durationMs : remainingMs;
    setRemainingMs(startMs);
    setDeadline(Date.now() + startMs);
    setStatus('running');
  };

  const resetCountdown = (nextDurationMs: number): void => {
    setDurationMs(nextDurationMs);
    setRemainingMs(nextDurationMs);
    setStatus('ready');
  };

  return {
    status,
    durationMs,
    remainingMs,
    toggleCountdown: status === 'running' ? () => setStatus('paused') : startCountdown,
    resetCountdown,
  };
}
