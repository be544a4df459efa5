import { getLandscapePreset } from '@/components/artwork/artwork';
import type { ArtworkPreset } from '@/components/artwork/artwork';

export function getDayPreset(day: number): ArtworkPreset {
  return getLandscapePreset(day - 1);
}
