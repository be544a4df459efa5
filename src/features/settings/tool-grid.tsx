import { router } from 'expo-router';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import type { IconName } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import type { Tone } from '@/components/icon-badge';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useDueCardCount } from '@/data/memory/memory-hooks';
import { useActivePrayerCount } from '@/data/prayers/prayer-hooks';

interface ToolTileProps {
  href: Href;
  icon: IconName;
  tone?: Tone;
  title: string;
  description: string;
}

function ToolTile({ href, icon, tone, title, description }: ToolTileProps): ReactNode {
  return (
    <Card style={styles.tile} onPress={() => router.navigate(href)}>
      <IconBadge icon={icon} tone={tone} />
      <View>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {description}
        </Text>
      </View>
    </Card>
  );
}

export function ToolGrid(): ReactNode {
  const { t } = useTranslation(['settings', 'prayers', 'memory', 'topics']);
  const { data: prayerCount = 0 } = useActivePrayerCount();
  const { data: dueCardCount = 0 } = useDueCardCount();

  return (
    <View style={styles.grid}>
      <ToolTile
        href="/prayers"
        icon="feather"
        title={t('prayers:title')}
        description={
          prayerCount > 0 ? t('more.prayerCount', { count: prayerCount }) : t('more.noPrayers')
        }
      />
      <ToolTile
        href="/memory"
        icon="layers"
        tone="accent"
        title={t('memory:title')}
        description={
          dueCardCount > 0 ? t('more.dueCardCount', { count: dueCardCount }) : t('more.noDueCards')
        }
      />
      <ToolTile
        href="/topics"
        icon="tag"
        tone="success"
        title={t('topics:title')}
        description={t('more.topics')}
      />
      <ToolTile
        href="/prophecies"
        icon="star"
        title={t('topics:prophecies.title')}
        description={t('more.prophecies')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexBasis: '40%', flexGrow: 1, gap: spacing.sm },
});
