import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/button';
import { LightStatusBar } from '@/components/light-status-bar';
import { NotFoundScreen } from '@/components/not-found-screen';
import { ScreenFooter } from '@/components/screen';
import { artworkGradients } from '@/constants/colors';
import { ThemeContext, themes } from '@/contexts/theme-context';
import { useUpdateJournalEntry } from '@/data/journal/journal-hooks';
import { useBackHandler } from '@/hooks/use-back-handler';
import { getCurrentTimestamp } from '@/lib/dates/timestamp';
import { playCompletionHaptic } from '@/lib/haptics';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

import { DevotionalLoader } from './devotional-loader';
import type { DatedDevotional } from './devotional-loader';
import { MeditationContent } from './meditation-content';
import { MeditationLayout } from './meditation-layout';
import { buildMeditationPages } from './meditation-pages';
import { useDateParameter } from './use-date-parameter';

function GuidedMeditation({ devotional }: { devotional: DatedDevotional }): ReactNode {
  const { t } = useTranslation('today');
  const insets = useSafeAreaInsets();
  const updateEntry = useUpdateJournalEntry();
  const [pageIndex, setPageIndex] = useState(0);

  const pages = buildMeditationPages(devotional.questions.length);
  const page = pages[pageIndex];
  const isLastPage = pageIndex === pages.length - 1;
  const showPreviousPage = (): void => setPageIndex(pageIndex - 1);
  const showNextPage = (): void => setPageIndex(pageIndex + 1);

  useBackHandler(showPreviousPage, useIsFocused() && pageIndex > 0);

  const closeWithConfirmation = (): void => {
    playCompletionHaptic();
    showToast({ message: t('meditation.completed') });
    goBack();
  };

  const finishMeditation = (): void =>
    updateEntry.mutate(
      { date: devotional.date, changes: { completedAt: getCurrentTimestamp() } },
      { onSuccess: closeWithConfirmation }
    );

  return (
    <>
      {page && (
        <MeditationLayout step={page.step} pageIndex={pageIndex}>
          <MeditationContent devotional={devotional} page={page} />
        </MeditationLayout>
      )}
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        style={[styles.background, { paddingBottom: insets.bottom }]}
      >
        <ScreenFooter style={styles.actions}>
          {pageIndex > 0 && (
            <Button
              variant="secondary"
              label={t('meditation.previous')}
              onPress={showPreviousPage}
            />
          )}
          <Button
            label={t(isLastPage ? 'meditation.finish' : 'meditation.next')}
            isBusy={updateEntry.isPending}
            onPress={isLastPage ? finishMeditation : showNextPage}
            style={styles.primaryAction}
          />
        </ScreenFooter>
      </KeyboardStickyView>
    </>
  );
}

export function MeditationScreen(): ReactNode {
  const date = useDateParameter();
  if (date === undefined) return <NotFoundScreen />;

  return (
    <View style={[styles.screen, styles.background]}>
      <LightStatusBar />
      <ThemeContext value={themes.artwork}>
        <DevotionalLoader date={date}>
          {(devotional) => <GuidedMeditation devotional={devotional} />}
        </DevotionalLoader>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  background: { backgroundColor: artworkGradients.night[0] },
  actions: { flexDirection: 'row', flexWrap: 'wrap' },
  primaryAction: { flexGrow: 1 },
});
