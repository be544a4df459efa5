import { z } from 'zod';

import type { PickedFile } from '@/services/sharing';

import { backupFormat, backupSchema, backupVersion, maxBackupBytes } from './backup';
import type { Backup } from './backup';
import { BackupError } from './backup-error';
import type { BackupProblem } from './backup-error';
import { checkConsistency } from './check-consistency';

/** What a UTF-8 decoder substitutes for invalid bytes. Export writes it only as an escape. */
export const replacementCharacter = '\uFFFD';

const headerSchema = z.object({ format: z.literal(backupFormat), version: z.number() });
const referenceFieldPattern = /\.(book|chapter|verse\w*|segments\[\d+\])$/;
const dateFieldPattern = /(date|Date|At|Time|nextReview)$/;

function parseDocument(text: string): unknown {
  // A file that ends inside a multi-byte character has a final replacement character.
  if (text.slice(0, -1).includes(replacementCharacter) || text.includes('\0')) {
    throw new BackupError({ kind: 'notText' });
  }
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new BackupError({ kind: text.startsWith('{') ? 'damaged' : 'wrongFormat' }, { cause });
  }
}

function describeFirstIssue({ issues: [issue] }: z.ZodError): BackupProblem {
  const path = z.core.toDotPath(issue?.path ?? []);
  if (referenceFieldPattern.test(path)) return { kind: 'invalidReference', path };
  return { kind: dateFieldPattern.test(path) ? 'invalidDate' : 'invalidValue', path };
}

export function checkBackupSize(byteCount: number): void {
  if (byteCount > maxBackupBytes) throw new BackupError({ kind: 'tooLarge' });
}

/** Drops unknown fields. Throws a `BackupError` that names the first problem. */
export function parseBackup(text: string): Backup {
  // `trim` also removes a byte order mark.
  const document = parseDocument(text.trim());

  const header = headerSchema.safeParse(document).data;
  if (!header) throw new BackupError({ kind: 'wrongFormat' });
  if (header.version > backupVersion) {
    throw new BackupError({ kind: 'newerVersion', version: header.version });
  }

  const result = backupSchema.safeParse(document);
  if (!result.success) throw new BackupError(describeFirstIssue(result.error));
  checkConsistency(result.data.records);
  return result.data;
}

export async function readBackupFile(file: PickedFile): Promise<Backup> {
  checkBackupSize(file.byteCount);
  // iOS rejects invalid UTF-8, whereas Android substitutes the replacement character.
  const text = await file.readText().catch((cause: unknown) => {
    throw new BackupError({ kind: 'notText' }, { cause });
  });
  return parseBackup(text);
}
