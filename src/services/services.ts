import type { ComponentType } from 'react';

import type { Language } from '@/i18n/languages';
import type { Database } from '@/lib/database/database';

import type { AudioApi } from './audio-api';
import type { AudioPlayer } from './audio-player';
import type { DateTimePickerProps } from './date-time-picker';
import type { EnglishTextApi } from './english-text-api';
import type { FileStorage } from './file-storage';
import type { Network } from './network';
import type { Notifier } from './notifier';
import type { Sharing } from './sharing';
import type { StudyApi } from './study-api';
import type { System } from './system';

/** Everything that needs a stand-in in the browser preview or a fake in tests. */
export interface Services {
  openRecordsDatabase: () => Promise<Database>;
  openScriptureDatabase: () => Promise<Database>;
  loadFonts: (languages: readonly Language[]) => Promise<void>;
  createId: () => string;
  setKeepAwake: (isEnabled: boolean, tag: string) => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  audioPlayer: AudioPlayer;
  fileStorage: FileStorage;
  network: Network;
  notifier: Notifier;
  sharing: Sharing;
  system: System;
  audioApi: AudioApi;
  englishTextApi: EnglishTextApi;
  studyApi: StudyApi;
}
