import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { DownloadButton } from '@/components/download-button';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/layout';
import type { AudioTarget } from '@/data/downloads/download';
import { useDownloadActions, useDownloadSummary } from '@/data/downloads/download-hooks';

import { useDownloadText } from './use-download-text';

interface DownloadRowProps {
  title: string;
  targets: readonly AudioTarget[];
  onDelete: () => void;
  /** Makes the text a button. */
  onOpen?: () => void;
  /** Replaces the check mark of a finished download with a play button. */
  onPlay?: () => void;
}

/** Dismisses failed chapters, or else deletes finished ones. */
function RemoveButton({ title, targets, onDelete }: DownloadRowProps): ReactNode {
  const { t } = useTranslation('downloads');
  const { state, doneCount, pendingCount } = useDownloadSummary(targets);
  const { cancelDownloads } = useDownloadActions(targets);

  if (state === 'failed') {
    const label = t('labels.cancel', { name: title });
    return (
      <IconButton
        icon="x"
        size={18}
        color="textSecondary"
        label={label}
        onPress={cancelDownloads}
      />
    );
  }
  if (doneCount === 0 || pendingCount > 0) return null;
  const label = t('labels.delete', { name: title });
  return (
    <IconButton icon="trash-2" size={18} color="textSecondary" label={label} onPress={onDelete} />
  );
}

/** A chapter or a book, with its status and the actions that apply to it. */
export function DownloadRow({
  title,
  targets,
  onDelete,
  onOpen,
  onPlay,
}: DownloadRowProps): ReactNode {
  const { t } = useTranslation('downloads');
  const { formatSummary } = useDownloadText();
  const summary = useDownloadSummary(targets);
  const Content = onOpen ? Touchable : View;
  const hasFailed = summary.state === 'failed';

  return (
    <Card style={styles.row}>
      <Content
        accessibilityHint={onOpen && t('labels.open')}
        onPress={onOpen}
        style={styles.content}
      >
        <View style={styles.heading}>
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
          {onOpen && <Icon name="chevron-right" size={16} color="textSecondary" />}
        </View>
        <Text variant="secondary" color={hasFailed ? 'error' : 'textSecondary'}>
          {formatSummary(summary, targets)}
        </Text>
      </Content>
      <RemoveButton title={title} targets={targets} onDelete={onDelete} />
      {onPlay && summary.state === 'done' ? (
        <IconButton
          icon="headphones"
          size={20}
          color="success"
          background="successContainer"
          label={t('labels.play', { name: title })}
          onPress={onPlay}
        />
      ) : (
        <DownloadButton targets={targets} name={title} />
      )}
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
