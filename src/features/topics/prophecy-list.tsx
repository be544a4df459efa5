import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { QueryContent } from '@/components/query-content';
import { ScreenList } from '@/components/screen-list';
import { Text } from '@/components/text';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { useQuotations } from '@/data/scripture/verse-hooks';
import type { Prophecy, ProphecyGroup } from '@/data/topics/prophecy';

import { GroupBanner } from './group-banner';
import { PassageLink } from './passage-link';

interface ProphecyCardProps {
  prophecy: Prophecy;
  /** The text of the Old Testament passage, then of the New Testament passage. */
  quotations: string[];
}

interface ProphecyListProps {
  group: ProphecyGroup;
  groupIndex: number;
}

function ProphecyCard({ prophecy, quotations }: ProphecyCardProps): ReactNode {
  const { t } = useTranslation('topics');
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="heading" style={styles.title}>
        {prophecy.title}
      </Text>
      <PassageLink
        range={prophecy.oldTestament}
        quotation={quotations[0]}
        label={t('prophecies.oldTestament')}
        style={[styles.passage, { backgroundColor: colors.accentContainer }]}
      />
      <PassageLink
        range={prophecy.newTestament}
        quotation={quotations[1]}
        label={t('prophecies.newTestament')}
        color="primary"
        style={[styles.passage, { backgroundColor: colors.primaryContainer }]}
      />
    </Card>
  );
}

export function ProphecyList({ group, groupIndex }: ProphecyListProps): ReactNode {
  const { t } = useTranslation('topics');
  const query = useQuotations(
    group.prophecies.flatMap(({ oldTestament, newTestament }) => [oldTestament, newTestament])
  );

  return (
    <QueryContent query={query}>
      {(quotations) => (
        <ScreenList
          data={group.prophecies}
          keyExtractor={({ id }) => id}
          ListHeaderComponent={
            <GroupBanner
              groupIndex={groupIndex}
              title={group.title}
              introduction={t('prophecies.introduction')}
            />
          }
          renderItem={({ item, index }) => (
            <ProphecyCard prophecy={item} quotations={quotations.slice(index * 2, index * 2 + 2)} />
          )}
        />
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  title: { paddingHorizontal: spacing.xs },
  passage: { padding: spacing.md, borderRadius: radii.control },
});
