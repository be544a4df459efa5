import path from 'node:path';

export function resolveProjectPath(...segments: string[]): string {
  return path.resolve(__dirname, '..', ...segments);
}

export const bundledDatabasePath = resolveProjectPath('assets/generated/scripture.db');
export const fontDirectory = resolveProjectPath('assets/generated/fonts');
