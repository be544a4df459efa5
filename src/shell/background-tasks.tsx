import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { useDownloadLifecycle } from '@/data/downloads/download-lifecycle';
import { useReminderSynchronization, useReminderTaps } from '@/data/reminders/reminder-hooks';
import { useUpdateSettings } from '@/data/settings/settings-hooks';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';

function RunningTasks(): ReactNode {
  const { mutate: updateSettings } = useUpdateSettings();

  useEffect(() => updateSettings({ lastOpenedAt: getCurrentTimestamp() }), [updateSettings]);
  useReminderSynchronization();
  useReminderTaps();
  useDownloadLifecycle();

  return null;
}

/** Starts the work that no screen waits for, after the first frame. */
export function BackgroundTasks(): ReactNode {
  const [hasRenderedFrame, setHasRenderedFrame] = useState(false);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setHasRenderedFrame(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return hasRenderedFrame && <RunningTasks />;
}
