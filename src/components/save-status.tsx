import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { minTouchTarget, spacing } from '@/constants/layout';
import type { Autosave } from '@/data/autosave/use-autosave';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const statusesByPriority = ['failed', 'saving', 'saved'] as const;

/** The combined save status of an editor's fields, with Retry after a failure. */
export function SaveStatus({ autosaves }: { autosaves: readonly Autosave[] }): ReactNode {
  const { t } = useTranslation();
  const status = statusesByPriority.find((candidate) =>
    autosaves.some((autosave) => autosave.status === candidate)
  );

  const saveDrafts = (): void => {
    for (const autosave of autosaves) void autosave.saveDraft();
  };

  if (status === 'failed') {
    return (
      <View style={styles.status}>
        <Icon name="alert-circle" size={15} color="error" />
        <Text role="alert" variant="secondary" color="error" style={styles.label}>
          {t('autosave.failed')}
        </Text>
        <Touchable onPress={saveDrafts} style={styles.retry}>
          <Text variant="label" color="primary">
            {t('actions.retry')}
          </Text>
        </Touchable>
      </View>
    );
  }

  return (
    <View style={styles.status}>
      {status === 'saved' && <Icon name="check" size={15} color="textSecondary" />}
      {status && (
        <Text variant="secondary" color="textSecondary" style={styles.label}>
          {t(`autosave.${status}`)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: minTouchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { flexShrink: 1 },
  retry: {
    minWidth: minTouchTarget,
    minHeight: minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
