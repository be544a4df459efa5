import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

interface BuildStep {
  /** Files, or directories that are read recursively. */
  inputPaths: string[];
  outputPaths: string[];
  /** Holds the digest of the inputs and outputs of the last build. */
  digestPath: string;
  build(): void | Promise<void>;
}

export function computeSha256(data: Buffer | string): string {
  return createHash('sha256').update(data).digest('hex');
}

/** A concurrent process reads either the previous file or the complete new one. */
export function writeFileAtomically(filePath: string, data: Buffer | string): void {
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, filePath);
}

function computePathDigest(entryPath: string): string {
  if (!existsSync(entryPath)) return 'missing';
  if (statSync(entryPath).isFile()) return computeSha256(readFileSync(entryPath));
  const names = readdirSync(entryPath).sort();
  return computeSha256(
    names.map((name) => name + computePathDigest(path.join(entryPath, name))).join()
  );
}

/** Runs `step.build` unless its inputs and outputs are as the last build left them. */
export async function buildIfStale(step: BuildStep): Promise<void> {
  const inputDigests = step.inputPaths.map(computePathDigest);
  const computeDigest = (): string =>
    computeSha256([...inputDigests, ...step.outputPaths.map(computePathDigest)].join());
  if (existsSync(step.digestPath) && readFileSync(step.digestPath, 'utf8') === computeDigest())
    return;

  await step.build();
  writeFileAtomically(step.digestPath, computeDigest());
}
