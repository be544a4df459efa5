import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { DownloadButton } from '@/components/downloads/download-button';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/layout';
import type { AudioTarget } from '@/data/downloads/download';
import { useDownloadActions, useDownloadSummary } from '@/data/downloads/download-hooks';

import { DownloadStatus } from './download-status';

interface DownloadRowProps {
  title: string;
  targets: readonly AudioTarget[];
  onDelete: () => void;
  onPress?: () => void;
}

/** A chapter or a book, with its status and the actions that apply to it. */
export function DownloadRow({ title, targets, onDelete, onPress }: DownloadRowProps): ReactNode {
  const { t } = useTranslation('downloads');
  const summary = useDownloadSummary(targets);
  const { cancelDownloads } = useDownloadActions(targets);
  const Content = onPress ? Touchable : View;
  const hasFailed = summary.state === 'failed';
  const canDelete = summary.doneCount > 0 && summary.pendingCount === 0 && !hasFailed;

  return (
    <Card style={styles.row}>
      <Content onPress={onPress} style={styles.content}>
        <View style={styles.heading}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {onPress && <Icon name="chevron-right" size={16} color="textSecondary" />}
        </View>
        <DownloadStatus targets={targets} summary={summary} />
      </Content>
      {hasFailed && (
        <IconButton
          icon="x"
          size={18}
          color="textSecondary"
          label={t('labels.cancel', { name: title })}
          onPress={cancelDownloads}
        />
      )}
      {canDelete && (
        <IconButton
          icon="trash-2"
          size={18}
          color="textSecondary"
          label={t('labels.delete', { name: title })}
          onPress={onDelete}
        />
      )}
      <DownloadButton targets={targets} name={title} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 0, paddingRight: spacing.md },
  content: {
    flex: 1,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
