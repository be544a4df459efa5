import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import { Logo } from '@/components/artwork/logo';
import { StackHeader } from '@/components/header';
import type { IconName } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import type { Tone } from '@/components/icon-badge';
import { ListCard } from '@/components/list-card';
import { Screen, ScreenScrollView } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';

import { SourcesCard } from './sources-card';

interface StatementProps {
  id: 'records' | 'tracking' | 'providers' | 'authorship';
  icon: IconName;
  tone?: Tone;
}

function Statement({ id, icon, tone }: StatementProps): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <View style={styles.statement}>
      <IconBadge icon={icon} tone={tone} size={40} />
      <View style={styles.statementText}>
        <Text variant="strong">{t(`about.statements.${id}.title`)}</Text>
        <Text variant="control" color="textSecondary">
          {t(`about.statements.${id}.description`)}
        </Text>
      </View>
    </View>
  );
}

export function AboutScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);

  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScreenScrollView>
        <Artwork preset="dawn" style={styles.banner}>
          <Logo size={64} />
          <Text variant="title" color="accent" maxFontSizeMultiplier={1.4}>
            {t('common:appName')}
          </Text>
          <Text style={styles.tagline}>{t('common:tagline')}</Text>
          <Text variant="secondary" color="textSecondary">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </Artwork>

        <SectionLabel>{t('about.privacy')}</SectionLabel>
        <ListCard>
          <Statement id="records" icon="lock" tone="success" />
          <Statement id="tracking" icon="eye-off" />
          <Statement id="providers" icon="globe" tone="accent" />
        </ListCard>

        <SectionLabel>{t('about.content')}</SectionLabel>
        <ListCard>
          <Statement id="authorship" icon="sunrise" tone="accent" />
        </ListCard>

        <SectionLabel>{t('about.sources.title')}</SectionLabel>
        <SourcesCard />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    padding: spacing.screen,
    paddingBottom: 88,
    borderRadius: radii.card,
  },
  tagline: { textAlign: 'center' },
  statement: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  statementText: { flex: 1, gap: spacing.xs },
});
