import type { Language } from '@/i18n/languages';
import type { SqlExecutor } from '@/lib/database/database';

import { prophecySchema } from './prophecy';
import type { ProphecyGroup } from './prophecy';
import { topicSchema } from './topic';
import type { TopicGroup } from './topic';

export async function getTopicGroups(
  database: SqlExecutor,
  language: Language
): Promise<TopicGroup[]> {
  const rows = await database.getAll<Record<keyof TopicGroup, string>>(
    'SELECT id, title, topics FROM topic_groups WHERE language = ? ORDER BY position',
    [language]
  );
  return rows.map((row) => ({ ...row, topics: topicSchema.array().parse(JSON.parse(row.topics)) }));
}

export async function getProphecyGroups(
  database: SqlExecutor,
  language: Language
): Promise<ProphecyGroup[]> {
  const rows = await database.getAll<Record<keyof ProphecyGroup, string>>(
    'SELECT id, title, prophecies FROM prophecy_groups WHERE language = ? ORDER BY position',
    [language]
  );
  return rows.map((row) => ({
    ...row,
    prophecies: prophecySchema.array().parse(JSON.parse(row.prophecies)),
  }));
}
