import { useLayoutEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ViewProps } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';

import { Card } from './card';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SwipeableCardProps extends ViewProps {
  recordId: string;
  onPress: () => void;
  onDelete: () => void;
}

// Hidden from screen readers, which use the card's accessibility action.
function DeleteAction({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-hidden
      accessible={false}
      focusable={false}
      style={[styles.action, { backgroundColor: colors.errorContainer }]}
      onPress={onPress}
    >
      <Icon name="trash-2" color="error" />
      <Text variant="label" color="error">
        {t('actions.delete')}
      </Text>
    </Touchable>
  );
}

/** A card that reveals Delete when it is swiped left. */
export function SwipeableCard({ recordId, onDelete, ...props }: SwipeableCardProps): ReactNode {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // FlashList reuses this component for another record, which must not inherit the open state.
  useLayoutEffect(() => swipeableRef.current?.reset(), [recordId]);

  const deleteRecord = (): void => {
    swipeableRef.current?.reset();
    onDelete();
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      containerStyle={styles.container}
      renderRightActions={() => <DeleteAction onPress={deleteRecord} />}
    >
      <Card
        {...props}
        accessibilityActions={[{ name: 'delete', label: t('actions.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') onDelete();
        }}
      />
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: {
    minWidth: 76,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginLeft: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.card,
  },
});
