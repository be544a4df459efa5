import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { IconBadge } from '@/components/icon-badge';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { spacing } from '@/constants/layout';
import { useMarkSuggestionHandled, useSuggestion } from '@/data/suggestions/suggestion-hooks';
import { useToday } from '@/hooks/use-today';

import { describeSuggestion } from './describe-suggestion';

export function SuggestionCard(): ReactNode {
  const { t } = useTranslation('suggestions');
  const today = useToday();
  const suggestion = useSuggestion(today);
  const { mutate: markHandled } = useMarkSuggestionHandled(today);

  if (!suggestion) return null;

  const { icon, tone, title, reason, href } = describeSuggestion(suggestion, t);

  const openSuggestion = (): void => {
    router.navigate(href);
    markHandled(suggestion.kind);
  };

  return (
    <Card style={styles.card}>
      <Touchable style={styles.link} onPress={openSuggestion}>
        <IconBadge icon={icon} tone={tone} />
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {reason}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="x"
        size={18}
        color="textSecondary"
        label={t('dismiss')}
        onPress={() => markHandled(suggestion.kind)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  text: { flex: 1 },
});
