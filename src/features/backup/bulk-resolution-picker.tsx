import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '@/components/chip-group';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { getConflictKey, getOfferedResolutions, getResolution } from '@/data/backup/merge/conflict';
import type { Conflict, Resolution, Resolutions } from '@/data/backup/merge/conflict';

interface BulkResolutionPickerProps {
  conflicts: readonly Conflict[];
  resolutions: Resolutions;
  onChange: (resolutions: Resolutions) => void;
}

/** The heading of the conflict list, with "apply to all" if there are several conflicts. */
export function BulkResolutionPicker({
  conflicts,
  resolutions,
  onChange,
}: BulkResolutionPickerProps): ReactNode {
  const { t } = useTranslation('backup');
  const offeredResolutions = [...new Set(conflicts.flatMap(getOfferedResolutions))];

  const getEligibleConflicts = (resolution: Resolution): Conflict[] =>
    conflicts.filter((conflict) => getOfferedResolutions(conflict).includes(resolution));
  const commonResolution = offeredResolutions.find((resolution) =>
    getEligibleConflicts(resolution).every(
      (conflict) => getResolution(conflict, resolutions) === resolution
    )
  );
  const keepBothCount = getEligibleConflicts('keepBoth').length;

  const applyToAll = (resolution: Resolution): void => {
    const updatedResolutions = new Map(resolutions);
    for (const conflict of getEligibleConflicts(resolution)) {
      updatedResolutions.set(getConflictKey(conflict), resolution);
    }
    onChange(updatedResolutions);
  };

  return (
    <View style={styles.container}>
      <Text role="heading" variant="heading">
        {t('preview.conflicts', { count: conflicts.length })}
      </Text>
      {conflicts.length > 1 && (
        <>
          <SectionLabel>{t('preview.applyToAll')}</SectionLabel>
          <ChipGroup
            values={offeredResolutions}
            selectedValue={commonResolution ?? null}
            getLabel={(resolution) => t(`resolutions.${resolution}`)}
            getAccessibilityLabel={(resolution) =>
              t('preview.applyToAllLabel', { resolution: t(`resolutions.${resolution}`) })
            }
            chipStyle={styles.chip}
            onSelect={applyToAll}
          />
        </>
      )}
      {keepBothCount > 0 && keepBothCount < conflicts.length && (
        <Text variant="secondary" color="textSecondary">
          {t('preview.singleVersionHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  chip: { flexGrow: 1 },
});
