import { z } from 'zod';

import { books } from '@/lib/scripture/books';
import { listChapters } from '@/lib/scripture/reference';
import type { ChapterReference } from '@/lib/scripture/reference';

const audioTargetSchema = z.object({ kind: z.literal('audio'), book: z.int(), chapter: z.int() });

const textTargetSchema = z.object({
  kind: z.literal('web_text'),
  book: z.null(),
  chapter: z.null(),
});

const statusFields = {
  id: z.string(),
  state: z.enum(['queued', 'downloading', 'done', 'failed']),
  progress: z.number(),
  /** Empty for the English text, which is stored in the scripture database. */
  localPath: z.string(),
  bytes: z.int(),
  /** In the state `downloading`, an error means that a retry is pending. */
  error: z.enum(['offline', 'storage', 'provider', 'interrupted']).nullable(),
};

export const downloadSchema = z.discriminatedUnion('kind', [
  audioTargetSchema.extend(statusFields),
  textTargetSchema.extend(statusFields),
]);

export type Download = z.infer<typeof downloadSchema>;
export type DownloadError = NonNullable<Download['error']>;
export type AudioTarget = z.infer<typeof audioTargetSchema>;
export type DownloadTarget = AudioTarget | z.infer<typeof textTargetSchema>;

export const englishTarget: DownloadTarget = { kind: 'web_text', book: null, chapter: null };

/** Holds only complete, validated files. */
export const audioDirectory = 'audio';

/** Holds partial files and deleted files that can still be restored. Each launch empties it. */
export const temporaryDirectory = 'temporary';

export function createAudioTarget({ book, chapter }: ChapterReference): AudioTarget {
  return { kind: 'audio', book, chapter };
}

export function createBookTargets(book: number): AudioTarget[] {
  return listChapters(book).map(createAudioTarget);
}

export const allAudioTargets = books.flatMap(({ number }) => createBookTargets(number));

export function getAudioPath({ book, chapter }: ChapterReference): string {
  return `${audioDirectory}/${book}_${chapter}.mp3`;
}

export function getDownloadKey({ kind, book, chapter }: DownloadTarget): string {
  return `${kind}:${book}:${chapter}`;
}

export function isPending({ state }: Download): boolean {
  return state === 'queued' || state === 'downloading';
}
