import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { StackHeader } from '@/components/header';
import { NotFoundScreen } from '@/components/not-found-screen';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { useLocale } from '@/contexts/locale-context';
import { useAlignedRange } from '@/data/english/english-hooks';
import { expandToMergedVerses, verseRangeParametersSchema } from '@/lib/scripture/reference';
import type { VerseRange } from '@/lib/scripture/reference';
import { translationChoices } from '@/lib/scripture/translation-choice';
import type { TranslationChoice } from '@/lib/scripture/translation-choice';

import { createCardContent } from './card-content';
import { CardEditor } from './card-editor';

const parametersSchema = verseRangeParametersSchema.and(
  z.object({ texts: z.enum(translationChoices).default('cuv') })
);

function ImageCard({ range, choice }: { range: VerseRange; choice: TranslationChoice }): ReactNode {
  const { t } = useTranslation('imageCard');
  const { script } = useLocale();
  const rowsQuery = useAlignedRange(range);

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryContent query={rowsQuery}>
        {(rows) => <CardEditor {...createCardContent(rows, range, choice, script)} />}
      </QueryContent>
    </Screen>
  );
}

export function ImageCardScreen(): ReactNode {
  const { data } = parametersSchema.safeParse(useLocalSearchParams());
  if (!data) return <NotFoundScreen />;
  return <ImageCard range={expandToMergedVerses(data)} choice={data.texts} />;
}
