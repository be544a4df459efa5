import type { RefObject } from 'react';
import { PixelRatio, Platform } from 'react-native';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { cardSize } from './card-layout';

/** At this scale one device pixel is one pixel of the image, so the capture is not resampled. */
export function getExportScale(): number {
  return 1 / PixelRatio.get();
}

/** Returns the location of a temporary PNG file of exactly `cardSize`. */
export function captureCard(viewRef: RefObject<View | null>): Promise<string> {
  // view-shot takes the size in points on iOS and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  return captureRef(viewRef, {
    format: 'png',
    width: cardSize.width / pixelsPerUnit,
    height: cardSize.height / pixelsPerUnit,
  });
}
