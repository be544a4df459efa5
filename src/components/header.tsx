import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { minTouchTarget, spacing } from '@/constants/layout';
import { goBack } from '@/lib/navigation';

import { IconButton } from './icon-button';
import { ScreenColumn } from './screen';
import { Text } from './text';

interface HeaderProps {
  title: string;
  /** The actions at the trailing edge. */
  children?: ReactNode;
}

interface BackButtonProps {
  /** Replaces the default navigation. */
  onBack?: () => void;
}

export function BackButton({ onBack = goBack }: BackButtonProps): ReactNode {
  const { t } = useTranslation();
  return <IconButton icon="chevron-left" size={24} label={t('actions.back')} onPress={onBack} />;
}

export function TabHeader({ title, children }: HeaderProps): ReactNode {
  return (
    <ScreenColumn style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="title" maxFontSizeMultiplier={1.4} style={styles.tabTitle}>
        {title}
      </Text>
      {children}
    </ScreenColumn>
  );
}

export function StackHeader({ title, onBack, children }: HeaderProps & BackButtonProps): ReactNode {
  return (
    <ScreenColumn style={[styles.header, styles.stackHeader]}>
      <View style={styles.side}>
        <BackButton onBack={onBack} />
      </View>
      <Text role="heading" variant="strong" numberOfLines={1} style={styles.stackTitle}>
        {title}
      </Text>
      <View style={[styles.side, styles.trailing]}>
        <View style={styles.actions}>{children}</View>
      </View>
    </ScreenColumn>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center' },
  tabHeader: { paddingTop: spacing.xs },
  tabTitle: { flex: 1 },
  stackHeader: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  stackTitle: { flexShrink: 1, fontSize: 17 },
  side: { flexGrow: 1, flexDirection: 'row' },
  trailing: { justifyContent: 'flex-end' },
  actions: { minWidth: minTouchTarget, flexDirection: 'row', alignItems: 'center' },
});
