import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { StackHeader } from '@/components/header';
import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryContent } from '@/components/query-content';
import { Screen, ScreenFooter } from '@/components/screen';
import { ScreenList } from '@/components/screen-list';
import { useQuotations } from '@/data/scripture/verse-hooks';
import { comfortGroupId, findTopic } from '@/data/topics/topic';
import type { TopicLocation } from '@/data/topics/topic';
import { useTopicGroups } from '@/data/topics/topic-hooks';

import { GroupBanner } from './group-banner';
import { PassageLink } from './passage-link';

function TopicPassages({ topic, group, groupIndex }: TopicLocation): ReactNode {
  const { t } = useTranslation('topics');
  const query = useQuotations(topic.passages);

  return (
    <>
      <QueryContent query={query}>
        {(quotations) => (
          <ScreenList
            data={topic.passages}
            ListHeaderComponent={
              <GroupBanner
                groupIndex={groupIndex}
                title={topic.title}
                introduction={topic.introduction}
              />
            }
            renderItem={({ item, index }) => (
              <Card>
                <PassageLink range={item} quotation={quotations[index]} />
              </Card>
            )}
          />
        )}
      </QueryContent>
      {query.isSuccess && group.id === comfortGroupId && (
        <ScreenFooter>
          <Button
            icon="feather"
            label={t('writePrayer')}
            onPress={() => router.navigate('/prayers/new')}
          />
        </ScreenFooter>
      )}
    </>
  );
}

export function TopicScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useTopicGroups();
  const location = findTopic(query.data ?? [], id);

  if (query.isSuccess && !location) return <NotFoundScreen />;

  return (
    <Screen>
      <StackHeader title={location?.group.title ?? ''} />
      <QueryContent query={query}>{() => location && <TopicPassages {...location} />}</QueryContent>
    </Screen>
  );
}
