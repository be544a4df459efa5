import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { Artwork, getLandscapePreset } from '@/components/artwork/artwork';
import { Text } from '@/components/text';
import { scriptureFonts } from '@/constants/fonts';
import { radii, spacing } from '@/constants/layout';
import { useLocale } from '@/contexts/locale-context';
import { useTheme } from '@/contexts/theme-context';
import type { MemoryCard } from '@/data/memory/memory-queries';
import { useReferenceFormatter } from '@/hooks/use-reference-formatter';
import { getVerseId } from '@/lib/scripture/verse-id';

import { CardHint } from './card-hint';
import { CardText } from './card-text';
import { MemoryLevel } from './memory-level';

interface CardFaceProps {
  card: MemoryCard;
  onPress: () => void;
}

function FaceContent({
  onPress,
  children,
}: {
  onPress: () => void;
  children: ReactNode;
}): ReactNode {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
      <Pressable role="button" style={styles.content} onPress={onPress}>
        {children}
      </Pressable>
    </ScrollView>
  );
}

export function CardFront({
  card: { favorite, text },
  isHintShown,
  onPress,
}: CardFaceProps & { isHintShown: boolean }): ReactNode {
  const { script } = useLocale();
  const { formatRange } = useReferenceFormatter();
  // A verse has the same scene at every review, as a cue for recall.
  const preset = getLandscapePreset(getVerseId({ ...favorite, verse: favorite.verseStart }));

  return (
    <Artwork preset={preset} style={styles.face}>
      <View style={styles.sky}>
        <FaceContent onPress={onPress}>
          <Text
            variant={isHintShown ? 'heading' : 'title'}
            style={[styles.text, { fontFamily: scriptureFonts[script].bold }]}
          >
            {formatRange(favorite)}
          </Text>
          {isHintShown ? <CardHint text={text} /> : <MemoryLevel box={favorite.memoryBox} />}
        </FaceContent>
      </View>
      <Pressable
        aria-hidden
        accessible={false}
        focusable={false}
        style={styles.landscape}
        onPress={onPress}
      />
    </Artwork>
  );
}

export function CardBack({ card: { favorite, text }, onPress }: CardFaceProps): ReactNode {
  const { colors } = useTheme();
  const { formatRange } = useReferenceFormatter();
  const faceColors = { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <View style={[styles.face, styles.back, faceColors]}>
      <View style={[styles.frame, { borderColor: colors.accentContainer }]}>
        <FaceContent onPress={onPress}>
          <CardText text={text} />
          <Text variant="label" color="accent" style={styles.text}>
            {formatRange(favorite)}
          </Text>
        </FaceContent>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, borderRadius: radii.sheet },
  // Below this height the gradient is too light for white text.
  sky: { height: '70%' },
  landscape: { flex: 1 },
  back: { padding: spacing.sm, borderWidth: 1 },
  frame: { flex: 1, borderWidth: 2, borderRadius: radii.card, overflow: 'hidden' },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { textAlign: 'center' },
});
