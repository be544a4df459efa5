import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/card';
import { ChipGroup } from '@/components/chip-group';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { userStatusValues } from '@/data/settings/settings';
import { useSetting, useUpdateSettings } from '@/data/settings/settings-hooks';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';

/** The window width below which the four chips form two even rows. */
const minSingleRowWidths = { 'zh-Hans': 340, 'zh-Hant': 340, en: 440 };

export function UserStatusCard(): ReactNode {
  const { t } = useTranslation('settings');
  const userStatus = useSetting('userStatus');
  const { mutate: updateSettings } = useUpdateSettings();
  const { language } = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width / fontScale < minSingleRowWidths[language];

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="strong">
        {t('status.title')}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {t('status.hint')}
      </Text>
      <ChipGroup
        values={userStatusValues}
        selectedValue={userStatus?.value ?? null}
        getLabel={(value) => t(`status.values.${value}`)}
        style={styles.chips}
        chipStyle={[styles.chip, hasTwoRows && styles.halfWidthChip]}
        onSelect={(value) =>
          updateSettings({ userStatus: { value, setAt: getCurrentTimestamp() } })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  chips: { marginTop: spacing.xs },
  chip: { flexGrow: 1 },
  halfWidthChip: { minWidth: '40%' },
});
