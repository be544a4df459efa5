import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LandscapeBanner } from '@/components/artwork/landscape-banner';
import { Card } from '@/components/card';
import { Chip } from '@/components/chip';
import { StackHeader } from '@/components/header';
import { QueryContent } from '@/components/query-content';
import { Screen, ScreenScrollView } from '@/components/screen';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import type { TopicGroup } from '@/data/topics/topic';
import { useTopicGroups } from '@/data/topics/topic-hooks';

function TopicGroupCard({ group, index }: { group: TopicGroup; index: number }): ReactNode {
  return (
    <Card style={styles.card}>
      <LandscapeBanner presetIndex={index} style={styles.artwork}>
        <Text role="heading" variant="heading">
          {group.title}
        </Text>
      </LandscapeBanner>
      <View style={styles.topics}>
        {group.topics.map(({ id, title }) => (
          <Chip
            key={id}
            label={title}
            onPress={() => router.navigate({ pathname: '/topics/[id]', params: { id } })}
          />
        ))}
      </View>
    </Card>
  );
}

export function TopicsScreen(): ReactNode {
  const { t } = useTranslation('topics');
  const query = useTopicGroups();

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryContent query={query}>
        {(groups) => (
          <ScreenScrollView>
            {groups.map((group, index) => (
              <TopicGroupCard key={group.id} group={group} index={index} />
            ))}
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  artwork: { padding: spacing.lg, paddingBottom: 52 },
  topics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, padding: spacing.md },
});
