import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';

import { Button } from '@/components/button';
import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { Notice } from '@/components/notice';
import { SaveStatus } from '@/components/save-status';
import { Screen, ScreenScrollView } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { spacing } from '@/constants/layout';
import { useDeletePrayer, usePrayerAutosave } from '@/data/prayers/prayer-hooks';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { goBack } from '@/lib/navigation';

import { PrayerStatusCard } from './prayer-status-card';

interface PrayerFormProps {
  prayer: PrayerItem;
  /** An item has a row only while it has text. */
  recordState: 'new' | 'stored' | 'emptied';
}

export function PrayerForm({ prayer, recordState }: PrayerFormProps): ReactNode {
  const { t } = useTranslation(['prayer', 'common']);
  const detailInputRef = useRef<TextInput>(null);
  const title = usePrayerAutosave(prayer, 'title');
  const detail = usePrayerAutosave(prayer, 'detail');
  const { mutate: deletePrayer } = useDeletePrayer();

  const saveAndClose = async (): Promise<boolean> => {
    const isSaved = (await title.saveDraft()) && (await detail.saveDraft());
    if (isSaved) goBack();
    return isSaved;
  };

  // Saving first lets Undo restore the latest text.
  const closeAndDelete = async (): Promise<void> => {
    if (await saveAndClose()) deletePrayer(prayer.id);
  };

  return (
    <Screen>
      <StackHeader title={t('editor.title')}>
        {recordState === 'stored' && (
          <IconButton
            icon="trash-2"
            size={20}
            color="textSecondary"
            label={t('editor.delete')}
            onPress={() => void closeAndDelete()}
          />
        )}
        <Button
          variant="plain"
          label={t('common:actions.done')}
          style={styles.doneButton}
          onPress={() => void saveAndClose()}
        />
      </StackHeader>
      <ScreenScrollView>
        <TextField
          key={title.inputKey}
          {...title.inputProps}
          label={t('editor.titleLabel')}
          placeholder={t('editor.titlePlaceholder')}
          autoFocus={recordState === 'new'}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => detailInputRef.current?.focus()}
        />
        <View>
          <TextField
            key={detail.inputKey}
            {...detail.inputProps}
            ref={detailInputRef}
            label={t('editor.detailLabel')}
            placeholder={t('editor.detailPlaceholder')}
            multiline
            scrollEnabled={false}
            style={styles.detail}
          />
          <SaveStatus autosaves={[title, detail]} />
        </View>
        {recordState === 'stored' && <PrayerStatusCard prayer={prayer} />}
        {recordState === 'emptied' && <Notice message={t('editor.emptied')} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  doneButton: { paddingHorizontal: spacing.md },
  detail: { minHeight: 160 },
});
