import { useIsFetching } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { ReactNode } from 'react';

import { useServices } from '@/contexts/services-context';
import { useDownloadLifecycle } from '@/data/downloads/download-lifecycle';
import { useReminderSynchronization, useReminderTaps } from '@/data/reminders/reminder-hooks';
import { useUpdateSettings } from '@/data/settings/settings-hooks';
import { languages } from '@/i18n/languages';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';

function RunningTasks(): ReactNode {
  const { loadFonts } = useServices();
  const { mutate: updateSettings } = useUpdateSettings();

  useEffect(() => updateSettings({ lastOpenedAt: getCurrentTimestamp() }), [updateSettings]);
  useEffect(() => {
    // If this fails, a script that the user selects later is drawn in the system font.
    loadFonts(languages).catch(() => undefined);
  }, [loadFonts]);
  useReminderSynchronization();
  useReminderTaps();
  useDownloadLifecycle();

  return null;
}

/** Starts the work that no screen waits for, after the first screen has drawn its data. */
export function BackgroundTasks(): ReactNode {
  const [hasRenderedFrame, setHasRenderedFrame] = useState(false);
  // The predicate keeps later fetches from rendering this component.
  const isFirstScreenLoading = useIsFetching({ predicate: () => !hasRenderedFrame }) > 0;

  useEffect(() => {
    if (isFirstScreenLoading) return undefined;
    const frameId = requestAnimationFrame(() => setHasRenderedFrame(true));
    return () => cancelAnimationFrame(frameId);
  }, [isFirstScreenLoading]);

  return hasRenderedFrame && <RunningTasks />;
}
