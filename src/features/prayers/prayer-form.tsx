import { useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TextInput } from 'react-native';

import { EditorHeader } from '@/components/editor-header';
import { Notice } from '@/components/notice';
import { SaveStatus } from '@/components/save-status';
import { Screen, ScreenScrollView } from '@/components/screen';
import { TextField } from '@/components/text-field';
import type { PrayerItem } from '@/data/prayers/prayer-item';
import { usePrayerEdit } from '@/data/prayers/use-prayer-edit';
import { goBack } from '@/lib/navigation';

import { PrayerStatusCard } from './prayer-status-card';

interface PrayerFormProps {
  prayer: PrayerItem;
  /** False until a new item is first saved. */
  isStored: boolean;
}

export function PrayerForm({ prayer, isStored }: PrayerFormProps): ReactNode {
  const { t } = useTranslation('prayers');
  const detailInputRef = useRef<TextInput>(null);
  const { title, detail, isEmptied, requestDeletion } = usePrayerEdit(prayer, isStored);

  const deleteAndClose = (): void => {
    requestDeletion();
    goBack();
  };

  return (
    <Screen>
      <EditorHeader
        title={t('editor.title')}
        autosaves={[title, detail]}
        deleteAction={isStored ? { label: t('editor.delete'), onPress: deleteAndClose } : null}
      />
      <ScreenScrollView>
        <TextField
          key={title.inputKey}
          {...title.inputProps}
          label={t('editor.titleLabel')}
          placeholder={t('editor.titlePlaceholder')}
          autoFocus={!isStored}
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
          {!isEmptied && <SaveStatus autosaves={[title, detail]} />}
        </View>
        {isEmptied && <Notice message={t('editor.emptied')} />}
        {isStored && !isEmptied && <PrayerStatusCard prayer={prayer} />}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  detail: { minHeight: 160 },
});
