import type { AppServices } from '@/contexts/services-context';
import { getDownloadedUri } from '@/data/downloads/download-store';
import { i18n } from '@/i18n/i18n';
import type { ReferenceFormatter } from '@/i18n/reference-formatter';
import type { ChapterReference } from '@/lib/scripture/reference';
import type { AudioTrack } from '@/services/audio-player';

/** Returns null if `chapter` is not downloaded and `isOnline` is false. */
export type ResolveTrack = (
  chapter: ChapterReference,
  isOnline: boolean
) => Pick<AudioTrack, 'source' | 'metadata'> | null;

/** Prefers a downloaded file to the stream. */
export class TrackResolver {
  constructor(
    private readonly services: AppServices,
    private formatter: ReferenceFormatter
  ) {}

  setFormatter(formatter: ReferenceFormatter): void {
    this.formatter = formatter;
  }

  resolveTrack: ResolveTrack = (chapter, isOnline) => {
    const uri = getDownloadedUri(this.services, chapter);
    if (uri === null && !isOnline) return null;
    return {
      source: uri === null ? this.services.audioApi.getStreamSource(chapter) : { uri },
      metadata: { title: this.formatter.formatChapter(chapter), artist: i18n.t('audio:recording') },
    };
  };
}
