import type { ArtworkPreset } from '@/components/artwork/artwork';
import { planTemplateIds } from '@/data/plans/plan-templates';
import type { PlanTemplateId } from '@/data/plans/plan-templates';

const templatePresets: Record<PlanTemplateId, ArtworkPreset> = {
  newTestament90: 'sea',
  proverbs31: 'desert',
  bible365: 'dawn',
  bible180: 'pasture',
};

export function getPlanArtwork(templateId: string | null): ArtworkPreset {
  const knownTemplateId = planTemplateIds.find((id) => id === templateId);
  return knownTemplateId ? templatePresets[knownTemplateId] : 'night';
}
