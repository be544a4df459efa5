import { useTranslation } from 'react-i18next';

import type { ReadingAmount } from '@/data/plans/plan-amounts';

/** 每天 3–4 章 */
export function usePaceLabel({ unit, count }: ReadingAmount, dayCount: number): string {
  const { t } = useTranslation('plans');
  const minCount = Math.floor(count / dayCount);
  const maxCount = Math.ceil(count / dayCount);
  const amount = minCount === maxCount ? maxCount : `${minCount}–${maxCount}`;
  return t(`pace.${unit}`, { amount, count: maxCount });
}
