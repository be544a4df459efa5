import type { BackupSettings, PreferenceKey } from '@/data/backup/backup';
import { getPreferenceValue } from '@/data/backup/merge/merge-settings';
import { i18n } from '@/i18n/i18n';
import { languageNames } from '@/i18n/languages';

const titleKeys = {
  language: 'settings:language.title',
  script: 'settings:script.title',
  dailyReminderTime: 'settings:dailyReminder',
  userStatus: 'settings:status.title',
  translationShown: 'backup:versions.translationShown',
  compareMode: 'reader:compare.title',
  fontSize: 'reader:settings.fontSize',
  lineSpacing: 'reader:settings.lineSpacing',
  theme: 'backup:versions.theme',
} as const satisfies Record<PreferenceKey, string>;

/** No two preferences share an enumerated value, so one table names them all. */
function getValueNames(): Record<string, string> {
  return {
    ...languageNames,
    ...i18n.t('themes', { returnObjects: true }),
    ...i18n.t('settings:status.values', { returnObjects: true }),
    simplified: i18n.t('settings:script.simplified'),
    traditional: i18n.t('settings:script.traditional'),
    cuv: i18n.t('reader:compare.descriptions.chinese'),
    web: i18n.t('reader:compare.descriptions.english'),
    off: i18n.t('backup:versions.compareOff'),
    verse: i18n.t('reader:compare.modes.verse'),
    chapter: i18n.t('reader:compare.modes.chapter'),
  };
}

export function getPreferenceTitle(key: PreferenceKey): string {
  return i18n.t(titleKeys[key]);
}

export function describePreference(settings: BackupSettings, key: PreferenceKey): string {
  const value = getPreferenceValue(settings, key);
  return value === null
    ? i18n.t('backup:versions.unset')
    : (getValueNames()[value] ?? String(value));
}
