import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/icon-button';
import { ScreenColumn } from '@/components/screen';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { goBack } from '@/lib/navigation';

import { meditationSteps } from './meditation-pages';
import type { MeditationStep } from './meditation-pages';

export function MeditationHeader({ step }: { step: MeditationStep }): ReactNode {
  const { t } = useTranslation(['common', 'today']);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const stepIndex = meditationSteps.indexOf(step);

  return (
    <ScreenColumn style={[styles.header, { marginTop: insets.top }]}>
      <View
        accessible
        role="progressbar"
        aria-label={t('today:meditation.progress', {
          stepNumber: stepIndex + 1,
          stepCount: meditationSteps.length,
        })}
        style={styles.segments}
      >
        {meditationSteps.map((segmentStep, index) => (
          <View
            key={segmentStep}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
            ]}
          />
        ))}
      </View>
      <IconButton icon="x" label={t('actions.close')} onPress={goBack} />
    </ScreenColumn>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.sm,
  },
  segments: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 3, borderRadius: radii.pill },
});
