import { useWindowDimensions } from 'react-native';

const minRegularHeight = 500;

/** True on a phone in landscape. */
export function useIsShortWindow(): boolean {
  const { width, height } = useWindowDimensions();
  return height < minRegularHeight && width > minRegularHeight;
}
