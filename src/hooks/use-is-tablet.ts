import { useWindowDimensions } from 'react-native';

import { minTabletWidth } from '@/constants/layout';

export function useIsTablet(): boolean {
  return useWindowDimensions().width >= minTabletWidth;
}
