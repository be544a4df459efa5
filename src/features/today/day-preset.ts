import { landscapePresets } from '@/components/artwork/artwork';
import type { ArtworkPreset } from '@/components/artwork/artwork';

export function getDayPreset(day: number): ArtworkPreset {
  return landscapePresets[(day - 1) % landscapePresets.length] ?? landscapePresets[0];
}
