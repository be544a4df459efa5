import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { resolveProjectPath } from '../paths';
import {
  correctionsFileSchema,
  monthFileSchema,
  propheciesFileSchema,
  topicsFileSchema,
} from './content-schemas';
import type { Corrections, MonthFile, PropheciesFile, TopicsFile } from './content-schemas';

export interface ContentFiles {
  months: MonthFile[];
  topicGroups: TopicsFile;
  prophecyGroups: PropheciesFile;
  corrections: Corrections;
}

const contentDirectory = resolveProjectPath('content');

function readContentFile<Output>(relativePath: string, schema: z.ZodType<Output>): Output {
  const json = readFileSync(path.join(contentDirectory, relativePath), 'utf8');
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`content/${relativePath} is invalid:\n${reason}`, { cause: error });
  }
}

export function readContentFiles(): ContentFiles {
  const monthFileNames = readdirSync(path.join(contentDirectory, 'devotionals'))
    .filter((fileName) => fileName.endsWith('.json'))
    .sort();
  return {
    months: monthFileNames.map((name) => readContentFile(`devotionals/${name}`, monthFileSchema)),
    topicGroups: readContentFile('topics.json', topicsFileSchema),
    prophecyGroups: readContentFile('prophecies.json', propheciesFileSchema),
    corrections: readContentFile('traditional-corrections.json', correctionsFileSchema),
  };
}
