import { z } from 'zod';

import { verseRangeSchema } from '@/lib/scripture/reference';

export const topicSchema = z.object({
  id: z.string(),
  title: z.string(),
  introduction: z.string(),
  passages: z.array(verseRangeSchema),
});

export type Topic = z.infer<typeof topicSchema>;

export interface TopicGroup {
  id: string;
  title: string;
  topics: Topic[];
}

/** The group whose topics are suggested when the user's status is `struggling`. */
export const comfortGroupId = 'comfort';

export interface TopicLocation {
  topic: Topic;
  group: TopicGroup;
  groupIndex: number;
}

export function findTopic(groups: readonly TopicGroup[], id: string): TopicLocation | undefined {
  return groups
    .flatMap((group, groupIndex) => group.topics.map((topic) => ({ topic, group, groupIndex })))
    .find(({ topic }) => topic.id === id);
}
