import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { Text } from '@/components/text';
import { spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import { OfflineError } from '@/data/study/study-hooks';

import { StudyScrollView } from './study-scroll-view';

interface StudyResultProps<Data> {
  query: UseQueryResult<Data | null>;
  scrollKey: string;
  emptyTitle: string;
  emptyMessage: string;
  children: (data: Data) => ReactNode;
}

/** Fills a study tab with its loading, failed, empty or scrolling content. */
export function StudyResult<Data>({
  query,
  scrollKey,
  emptyTitle,
  emptyMessage,
  children,
}: StudyResultProps<Data>): ReactNode {
  const { t } = useTranslation(['study', 'common']);
  const { colors } = useTheme();

  if (query.isPending) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="control" color="textSecondary" aria-live="polite">
          {t('loading')}
        </Text>
      </View>
    );
  }

  if (query.isError) {
    const isOffline = query.error instanceof OfflineError;
    return (
      <EmptyState
        icon={isOffline ? 'wifi-off' : 'cloud-off'}
        preset="night"
        title={t('failure.title')}
        message={t(isOffline ? 'failure.offline' : 'failure.provider')}
        action={{ label: t('common:actions.retry'), onPress: () => void query.refetch() }}
      />
    );
  }

  if (query.data === null) {
    return <EmptyState icon="book" preset="desert" title={emptyTitle} message={emptyMessage} />;
  }

  return <StudyScrollView scrollKey={scrollKey}>{children(query.data)}</StudyScrollView>;
}

const styles = StyleSheet.create({
  loading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
