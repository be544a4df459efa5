import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { artworkGradients, artworkPalette, brandColors } from '@/constants/colors';

interface IconOptions {
  pixelSize: number;
  /** The side of the logo as a percentage of the icon's side. */
  logoPercent: number;
  logoColor?: string;
  hasBackground?: boolean;
}

const icons: Record<string, IconOptions> = {
  'icon.png': { pixelSize: 1024, logoPercent: 70, hasBackground: true },
  // A launcher's mask is guaranteed to retain only a centred circle of 61% of the side.
  'adaptive-icon.png': { pixelSize: 1024, logoPercent: 52 },
  'splash-icon.png': { pixelSize: 1024, logoPercent: 80 },
  'notification-icon.png': { pixelSize: 96, logoPercent: 100, logoColor: artworkPalette.text },
};

const imageDirectory = path.join(__dirname, '../assets/images');
const logoPaths = readFileSync(path.join(imageDirectory, 'logo.svg'), 'utf8').replace(
  /<\/?svg[^>]*>/g,
  ''
);

const background = `
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="${artworkGradients.dawn[1]}"/>
    <stop offset="1" stop-color="${brandColors.plum}"/>
  </linearGradient>
  <rect width="100" height="100" fill="url(#sky)"/>`;

function renderIcon({ pixelSize, logoPercent, logoColor, hasBackground }: IconOptions): Buffer {
  const offset = (100 - logoPercent) / 2;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">
      ${hasBackground ? background : ''}
      <g fill="${logoColor ?? brandColors.gold}"
         transform="translate(${offset} ${offset}) scale(${logoPercent / 100})">${logoPaths}</g>
    </svg>`;
  return new Resvg(svg, { fitTo: { mode: 'width', value: pixelSize } }).render().asPng();
}

for (const [fileName, options] of Object.entries(icons)) {
  writeFileSync(path.join(imageDirectory, fileName), renderIcon(options));
}
