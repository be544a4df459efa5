import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { ScreenList } from '@/components/screen-list';
import { SectionLabel } from '@/components/section-label';
import { Touchable } from '@/components/touchable';
import { radii, spacing } from '@/constants/layout';
import { useTheme } from '@/contexts/theme-context';
import type { PlanDay, PlanPosition } from '@/data/plans/plan';
import { usePassagesFormatter, useSetReadFlag } from '@/data/plans/plan-hooks';
import { playSelectionHaptic } from '@/lib/haptics';
import { openPlanPassage } from '@/lib/plan-navigation';
import type { VerseRange } from '@/lib/scripture/reference';

interface PassageRowProps {
  position: PlanPosition;
  passage: VerseRange;
  isRead: boolean;
}

function PassageRow({ position, passage, isRead }: PassageRowProps): ReactNode {
  const { t } = useTranslation('plans');
  const { colors } = useTheme();
  const formatPassages = usePassagesFormatter();
  const { mutate: setReadFlag } = useSetReadFlag();
  const label = formatPassages([passage]);
  const checkboxColors = isRead
    ? { backgroundColor: colors.success, borderColor: colors.success }
    : { borderColor: colors.textSecondary };

  const toggleReadFlag = (): void => {
    playSelectionHaptic();
    setReadFlag({ position, isRead: !isRead });
  };

  return (
    <Card style={styles.row}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isRead}
        style={styles.checkboxTarget}
        onPress={toggleReadFlag}
      >
        <View style={[styles.checkbox, checkboxColors]}>
          {isRead && <Icon name="check" size={16} color="surface" />}
        </View>
      </Touchable>
      <View style={styles.link}>
        <ListRow
          aria-label={t('day.openPassage', { passage: label })}
          title={label}
          value={t('amount.verses', { count: passage.verseEnd - passage.verseStart + 1 })}
          onPress={() => openPlanPassage(position)}
        />
      </View>
    </Card>
  );
}

/** The scrolling content of Plan Day, with `children` above the passages. */
export function PassageChecklist({
  day,
  children,
}: {
  day: PlanDay;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('plans');
  const rows = day.passages.map((passage, passageIndex) => ({
    position: { planId: day.planId, dayIndex: day.index, passageIndex },
    passage,
    isRead: day.readFlags[passageIndex] === true,
  }));
  const readCount = day.readFlags.filter(Boolean).length;
  const isDone = readCount === rows.length;
  const listRef = useRef<FlashListRef<PassageRowProps>>(null);

  // The header shows which day this is and whether it is complete.
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [day.index, isDone]);

  return (
    <ScreenList
      ref={listRef}
      data={rows}
      renderItem={({ item }) => <PassageRow {...item} />}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <SectionLabel>{t('day.passages', { read: readCount, total: rows.length })}</SectionLabel>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
  row: { flexDirection: 'row', paddingVertical: 0, paddingLeft: 0 },
  checkboxTarget: {
    minHeight: 56,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  checkbox: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
  link: { flex: 1, justifyContent: 'center' },
});
