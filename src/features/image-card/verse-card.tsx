import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { TextStyle } from 'react-native';

import { Artwork } from '@/components/artwork/artwork';
import type { ArtworkPreset } from '@/components/artwork/artwork';
import { scriptureFonts, serifFonts } from '@/constants/fonts';
import { useLocale } from '@/contexts/locale-context';
import { useTheme } from '@/contexts/theme-context';

import { cardSize } from './card-layout';
import type { CardLayout } from './card-layout';
import { hangFinalPunctuation } from './line-breaking';

interface CardTextProps {
  layout: CardLayout;
  reference: string;
  /** Points per pixel of the exported image. */
  scale: number;
}

interface VerseCardProps extends CardTextProps {
  preset: ArtworkPreset;
}

const terrainHeight = 340;

function CardText({ layout, reference, scale }: CardTextProps): ReactNode {
  const { colors } = useTheme();
  const { script } = useLocale();
  const fontFamilies = {
    chinese: scriptureFonts[script].regular,
    english: serifFonts.en.regular,
  };

  const getTextStyle = (fontFamily: string, fontSize: number, lineHeight: number): TextStyle => ({
    color: colors.text,
    fontFamily,
    fontSize: fontSize * scale,
    lineHeight: lineHeight * scale,
  });

  return (
    <>
      <View style={{ gap: layout.blockGap * scale }}>
        {layout.blocks.map(({ language, lines, fontSize, lineHeight }) => (
          <Text
            key={language}
            allowFontScaling={false}
            style={[
              getTextStyle(fontFamilies[language], fontSize, lineHeight),
              layout.isCentered && styles.centered,
            ]}
          >
            {(layout.isCentered ? lines.map(hangFinalPunctuation) : lines).join('\n')}
          </Text>
        ))}
      </View>
      <View
        style={{
          width: 88 * scale,
          height: 3 * scale,
          marginTop: 44 * scale,
          marginBottom: 28 * scale,
          backgroundColor: colors.accent,
        }}
      />
      <Text
        allowFontScaling={false}
        style={getTextStyle(fontFamilies.chinese, Math.min(40, layout.fontSize), 56)}
      >
        {reference}
      </Text>
    </>
  );
}

export function VerseCard({ preset, ...textProps }: VerseCardProps): ReactNode {
  const { scale } = textProps;
  const dimensions = {
    width: cardSize.width * scale,
    height: cardSize.height * scale,
    paddingBottom: preset === 'paper' ? 0 : terrainHeight * scale,
  };

  return (
    <Artwork preset={preset} style={[styles.card, dimensions]}>
      <CardText {...textProps} />
    </Artwork>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center' },
  centered: { textAlign: 'center' },
});
