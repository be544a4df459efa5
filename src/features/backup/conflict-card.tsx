import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { ChipGroup } from '@/components/chip-group';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useTheme } from '@/contexts/theme-context';
import { getOfferedResolutions } from '@/data/backup/merge/conflict';
import type { Conflict, Resolution } from '@/data/backup/merge/conflict';

import { describeConflict } from './describe-conflict';
import type { VersionDescription } from './describe-conflict';

interface VersionProps extends VersionDescription {
  side: 'local' | 'backup';
  isKept: boolean;
}

function Version({ side, isKept, text, updateTime }: VersionProps): ReactNode {
  const { t } = useTranslation('backup');
  const { colors } = useTheme();
  const color = isKept ? 'primary' : 'textSecondary';

  return (
    <View
      style={[
        styles.version,
        { backgroundColor: isKept ? colors.primaryContainer : colors.background },
      ]}
    >
      <View style={styles.row}>
        <Icon name={isKept ? 'check-circle' : 'minus-circle'} size={15} color={color} />
        <Text variant="label" color={color} style={styles.flexible}>
          {t(`versions.${side}`)}
        </Text>
        <Text variant="secondary" color="textSecondary">
          {updateTime}
        </Text>
      </View>
      <Text color={isKept ? 'text' : 'textSecondary'}>{text}</Text>
    </View>
  );
}

interface ConflictCardProps {
  conflict: Conflict;
  resolution: Resolution;
  onSelect: (resolution: Resolution) => void;
}

export function ConflictCard({ conflict, resolution, onSelect }: ConflictCardProps): ReactNode {
  const { t } = useTranslation('backup');
  const { language, script } = useLocale();
  const { title, local, backup } = describeConflict(conflict, language, script);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text role="heading" variant="strong" numberOfLines={2} style={styles.flexible}>
          {title}
        </Text>
        <Text variant="label" color="accent">
          {t(`types.${conflict.type}`)}
        </Text>
      </View>
      <Version {...local} side="local" isKept={resolution !== 'takeBackup'} />
      <Version {...backup} side="backup" isKept={resolution !== 'keepMine'} />
      <ChipGroup
        values={getOfferedResolutions(conflict)}
        selectedValue={resolution}
        getLabel={(value) => t(`resolutions.${value}`)}
        chipStyle={styles.flexible}
        onSelect={onSelect}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  version: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.control },
});
