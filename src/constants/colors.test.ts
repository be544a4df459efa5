import { palettes } from './colors';

// WCAG 2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = Array.from(Buffer.from(hexColor.slice(1), 'hex'), (byte) => {
    const channel = byte / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const ratio = (getLuminance(firstColor) + 0.05) / (getLuminance(secondColor) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

const tones = ['primary', 'accent', 'success', 'error'];
const colorPairs = [
  ...['text', 'textSecondary', ...tones].flatMap((name) => [
    [name, 'background'],
    [name, 'surface'],
  ]),
  ...tones.map((tone) => [tone, `${tone}Container`]),
  ...['Yellow', 'Green', 'Blue', 'Pink', 'Purple'].map((name) => ['text', `highlight${name}`]),
  ['onPrimary', 'primary'],
];

test.each(Object.entries(palettes))(
  'text in the %s theme has a contrast of 4.5',
  (_name, palette) => {
    const failingPairs = colorPairs.filter(
      ([foreground, background]) => getContrastRatio(palette[foreground], palette[background]) < 4.5
    );

    expect(failingPairs).toEqual([]);
  }
);
