import type { ComponentType } from 'react';

import type { Database } from '@/lib/database/database';

import type { DateTimePickerProps } from './date-time-picker';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { Sharing } from './sharing';
import type { System } from './system';

/** Everything that needs a stand-in in the browser preview or a fake in tests. */
export interface Services {
  openRecordsDatabase: () => Promise<Database>;
  openScriptureDatabase: () => Promise<Database>;
  loadFonts: () => Promise<void>;
  createId: () => string;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  network: Network;
  notifier: Notifier;
  sharing: Sharing;
  system: System;
}
