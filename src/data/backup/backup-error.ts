export type BackupProblem =
  | { kind: 'tooLarge' | 'notText' | 'damaged' | 'wrongFormat' }
  | { kind: 'newerVersion'; version: number }
  | { kind: 'duplicate' | 'invalidReference' | 'invalidDate' | 'invalidValue'; path: string };

export class BackupError extends Error {
  constructor(
    readonly problem: BackupProblem,
    options?: ErrorOptions
  ) {
    super(`backup is invalid: ${JSON.stringify(problem)}`, options);
  }
}
