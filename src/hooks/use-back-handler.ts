import { useEffect, useEffectEvent } from 'react';

import { useServices } from '@/contexts/services-context';

/** While `isEnabled`, Android's Back calls `onBack` and does not navigate. */
export function useBackHandler(onBack: () => void, isEnabled = true): void {
  const { system } = useServices();
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () => (isEnabled ? system.interceptBackButton(() => handleBack()) : undefined),
    [system, isEnabled]
  );
}
