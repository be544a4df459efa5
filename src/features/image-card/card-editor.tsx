import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ArtworkPreset } from '@/components/artwork/artwork';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ScreenFooter } from '@/components/screen';
import { useServices } from '@/contexts/services-context';
import { goBack } from '@/lib/navigation';

import { captureCard, getExportScale } from './capture-card';
import type { CardContent } from './card-content';
import { cardSize, fontSizes, layOutCard } from './card-layout';
import { CardPreview } from './card-preview';
import { FontSizeSlider } from './font-size-slider';
import { PresetPicker } from './preset-picker';
import { VerseCard } from './verse-card';

const minStackedLayoutHeight = 500;

export function CardEditor({ texts, reference }: CardContent): ReactNode {
  const { t } = useTranslation('imageCard');
  const { sharing } = useServices();
  const { width, height } = useWindowDimensions();
  const isLandscapePhone = height < minStackedLayoutHeight && width > 1.5 * height;
  const exportRef = useRef<View>(null);
  const [preset, setPreset] = useState<ArtworkPreset>('dawn');
  const [fontSize, setFontSize] = useState(fontSizes.default);
  const largestLayout = useMemo(() => layOutCard(texts, fontSizes.max), [texts]);
  const layout = useMemo(() => layOutCard(texts, fontSize), [texts, fontSize]);
  const { mutate: shareCard, isPending } = useMutation({
    mutationFn: async () => sharing.shareImage(await captureCard(exportRef)),
    meta: { errorMessage: t('shareFailed') },
  });

  if (!layout || !largestLayout) {
    return (
      <EmptyState
        icon="image"
        title={t('tooLong.title')}
        message={t('tooLong.message')}
        action={{ label: t('tooLong.action'), onPress: goBack }}
      />
    );
  }

  const renderCard = (scale: number): ReactNode => (
    <VerseCard preset={preset} layout={layout} reference={reference} scale={scale} />
  );

  return (
    <View style={[styles.container, isLandscapePhone && styles.row]}>
      <View aria-hidden style={styles.offscreen}>
        <View ref={exportRef} collapsable={false}>
          {renderCard(getExportScale())}
        </View>
      </View>
      <CardPreview>{renderCard}</CardPreview>
      <ScreenFooter style={isLandscapePhone && styles.sideControls}>
        <PresetPicker selectedPreset={preset} onSelect={setPreset} />
        <FontSizeSlider
          fontSize={layout.fontSize}
          maxFontSize={largestLayout.fontSize}
          onChange={setFontSize}
        />
        <Button icon="share" label={t('share')} isBusy={isPending} onPress={() => shareCard()} />
      </ScreenFooter>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  row: { flexDirection: 'row' },
  sideControls: { width: 380 },
  // This offset keeps the export view outside the window during the screen transition.
  offscreen: { position: 'absolute', top: 0, left: -4 * cardSize.width },
});
