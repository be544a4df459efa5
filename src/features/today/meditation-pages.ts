export const meditationSteps = ['still', 'read', 'meditate', 'pray', 'practice', 'write'] as const;

export type MeditationStep = (typeof meditationSteps)[number];

export type MeditationPage =
  | { step: Exclude<MeditationStep, 'meditate'> }
  | { step: 'meditate'; questionIndex: number };

/** Each step is one page, except that `meditate` has one page per question. */
export function buildMeditationPages(questionCount: number): MeditationPage[] {
  return meditationSteps.flatMap<MeditationPage>((step) =>
    step === 'meditate'
      ? Array.from({ length: questionCount }, (_, questionIndex) => ({ step, questionIndex }))
      : { step }
  );
}
