const light = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  border: '#EAE2DA',
  text: '#231A1F',
  textSecondary: '#6B5F65',
  primary: '#5A2443',
  onPrimary: '#FFFFFF',
  primaryContainer: '#F3E8EE',
  accent: '#85601C',
  accentContainer: '#F8EEDA',
  success: '#2F6B4A',
  successContainer: '#E1F0E5',
  error: '#A8372F',
  errorContainer: '#FBE7E3',
  highlightYellow: '#FBEDB0',
  highlightGreen: '#D3EBCB',
  highlightBlue: '#D0E5F7',
  highlightPink: '#FAD7E0',
  highlightPurple: '#E3D8F5',
};

export type ColorName = keyof typeof light;

export type Palette = Record<ColorName, string>;

const sepia: Palette = {
  background: '#F3E9D4',
  surface: '#FAF3E3',
  border: '#E0D2B6',
  text: '#3A2C1E',
  textSecondary: '#695640',
  primary: '#652A3F',
  onPrimary: '#FFFFFF',
  primaryContainer: '#EBD9C9',
  accent: '#7A5614',
  accentContainer: '#EEDFB9',
  success: '#35633E',
  successContainer: '#DCE4C3',
  error: '#9C3328',
  errorContainer: '#F2D6C4',
  highlightYellow: '#EFDA8C',
  highlightGreen: '#CBDDAE',
  highlightBlue: '#C6D9DF',
  highlightPink: '#F0C8C2',
  highlightPurple: '#DBCADC',
};

const dark: Palette = {
  background: '#161114',
  surface: '#221A1F',
  border: '#372C32',
  text: '#EDE4E6',
  textSecondary: '#AA9DA3',
  primary: '#E4AECA',
  onPrimary: '#2A0F1E',
  primaryContainer: '#3A2430',
  accent: '#E3C58E',
  accentContainer: '#382D1B',
  success: '#8FCBA5',
  successContainer: '#1E3327',
  error: '#F0A199',
  errorContainer: '#41221F',
  highlightYellow: '#51431A',
  highlightGreen: '#27452C',
  highlightBlue: '#223F58',
  highlightPink: '#572A3A',
  highlightPurple: '#40325C',
};

export const themeNames = ['light', 'sepia', 'dark'] as const;

export type ThemeName = (typeof themeNames)[number];

export const palettes: Record<ThemeName, Palette> = { light, sepia, dark };

export const brandColors = {
  plum: '#5A2443',
  plumDark: '#2B1226',
  gold: '#E8CB94',
};

/** The palette of controls and text that are drawn over dark artwork, in every theme. */
export const artworkPalette: Palette = {
  ...dark,
  background: brandColors.plumDark,
  surface: '#FFFFFF1A',
  border: '#FFFFFF3D',
  text: '#FFFFFF',
  textSecondary: '#FFFFFFE0',
  primary: brandColors.gold,
  onPrimary: brandColors.plumDark,
  primaryContainer: '#FFFFFF24',
  accent: brandColors.gold,
};

export const overlayColors = { scrim: '#00000066', shadow: '#00000024' };

export const artworkGradients = {
  dawn: ['#2B1226', '#6E2C4C', '#D98A6A'],
  sea: ['#0F2A3D', '#25607A', '#9CC9C4'],
  pasture: ['#16301F', '#3F6B45', '#C9CF8A'],
  desert: ['#4A2415', '#9A5528', '#EDBE7C'],
  night: ['#0C0E24', '#262A5C', '#6B62A3'],
  paper: ['#FAF3E3', '#F3E9D4', '#E6D5B2'],
} as const;

export const sceneColors = { light: '#FBE9C2', halo: '#F6DDAA' };
