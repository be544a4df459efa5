import { useEffect, useId } from 'react';

import { useServices } from '@/contexts/services-context';

export function useKeepAwake(isEnabled: boolean): void {
  const { setKeepAwake } = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isEnabled) return undefined;
    setKeepAwake(true, tag);
    return () => setKeepAwake(false, tag);
  }, [isEnabled, setKeepAwake, tag]);
}
