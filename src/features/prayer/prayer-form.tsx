import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { TextInput } from 'react-native';

import { StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { SaveStatus } from '@/components/save-status';
import { Screen, ScreenScrollView } from '@/components/screen';
import { TextField } from '@/components/text-field';
import { useDeletePrayer, usePrayerAutosave } from '@/data/prayers/prayer-hooks';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { goBack } from '@/lib/navigation';

import { PrayerStatusCard } from './prayer-status-card';

interface PrayerFormProps {
  prayer: PrayerItem;
  /** False while the item has no saved text. */
  isStored: boolean;
}

export function PrayerForm({ prayer, isStored }: PrayerFormProps): ReactNode {
  const { t } = useTranslation(['common', 'prayer']);
  const detailInputRef = useRef<TextInput>(null);
  const title = usePrayerAutosave(prayer, 'title');
  const detail = usePrayerAutosave(prayer, 'detail');
  const { mutate: deletePrayer } = useDeletePrayer();

  const runAfterSaving = async (action: () => void): Promise<void> => {
    if ((await title.saveDraft()) && (await detail.saveDraft())) action();
  };

  // Saving first lets Undo restore the latest text.
  const deleteAndClose = (): Promise<void> =>
    runAfterSaving(() => deletePrayer(prayer.id, { onSuccess: goBack }));

  return (
    <Screen>
      <StackHeader title={t('prayer:editor.title')}>
        <SaveStatus autosaves={[title, detail]} />
        <IconButton
          icon="check"
          color="primary"
          label={t('actions.done')}
          onPress={() => void runAfterSaving(goBack)}
        />
      </StackHeader>
      <ScreenScrollView>
        <TextField
          key={title.inputKey}
          {...title.inputProps}
          label={t('prayer:editor.titleLabel')}
          placeholder={t('prayer:editor.titlePlaceholder')}
          autoFocus={!isStored}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => detailInputRef.current?.focus()}
        />
        <TextField
          key={detail.inputKey}
          {...detail.inputProps}
          ref={detailInputRef}
          label={t('prayer:editor.detailLabel')}
          placeholder={t('prayer:editor.detailPlaceholder')}
          multiline
          style={styles.detail}
        />
        {isStored && (
          <>
            <PrayerStatusCard prayer={prayer} />
            <ListCard>
              <ListRow
                icon="trash-2"
                title={t('actions.delete')}
                isDestructive
                trailing={null}
                onPress={() => void deleteAndClose()}
              />
            </ListCard>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  detail: { minHeight: 160 },
});
