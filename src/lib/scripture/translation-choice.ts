export const translationChoices = ['cuv', 'web', 'both'] as const;
export type TranslationChoice = (typeof translationChoices)[number];
