import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { overlayColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { Button } from './button';
import { Card } from './card';
import { Text } from './text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  /** Called on both confirmation and cancellation. */
  onClose: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();

  const confirmAction = (): void => {
    onClose();
    onConfirm();
  };

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.container} bounces={false}>
        <Card role="alertdialog" style={styles.dialog}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t('actions.cancel')}
              style={styles.action}
              onPress={onClose}
            />
            <Button
              variant="destructive"
              label={confirmLabel}
              style={styles.action}
              onPress={confirmAction}
            />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: overlayColors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 400,
    gap: spacing.sm,
    padding: spacing.screen,
    borderRadius: radii.sheet,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
  action: { flexGrow: 1 },
});
