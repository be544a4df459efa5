export const statusAppearances = {
  praying: { icon: 'feather', tone: 'primary', preset: 'dawn' },
  answered: { icon: 'check', tone: 'success', preset: 'pasture' },
  archived: { icon: 'archive', tone: 'accent', preset: 'desert' },
} as const;
