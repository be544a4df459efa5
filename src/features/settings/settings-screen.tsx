import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/card';
import { StackHeader } from '@/components/header';
import { ListCard } from '@/components/list-card';
import { ReminderTimeField } from '@/components/reminder-time-field';
import { Screen, ScreenScrollView } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { ThemePicker } from '@/components/theme-picker';
import { useSettings, useUpdateSettings } from '@/data/settings/settings-hooks';
import { EnglishTextCard } from '@/features/downloads/english-text-card';

import { LanguageCard } from './language-card';
import { StorageCard } from './storage-card';
import { UserStatusCard } from './user-status-card';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const { mutate: updateSettings } = useUpdateSettings();

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScreenScrollView>
        <SectionLabel>{t('sections.appearance')}</SectionLabel>
        <Card>
          <ThemePicker />
        </Card>
        <LanguageCard />

        <SectionLabel>{t('sections.english')}</SectionLabel>
        <EnglishTextCard />

        <SectionLabel>{t('sections.devotion')}</SectionLabel>
        <ListCard>
          <ReminderTimeField
            label={t('dailyReminder')}
            value={settings.dailyReminderTime}
            onChange={(dailyReminderTime) => updateSettings({ dailyReminderTime })}
          />
        </ListCard>
        <UserStatusCard />

        <SectionLabel>{t('sections.storage')}</SectionLabel>
        <StorageCard />
      </ScreenScrollView>
    </Screen>
  );
}
