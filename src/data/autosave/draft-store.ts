import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

export const saveDelayMs = 800;
export const retryDelayMs = 10_000;

interface Draft {
  text: string;
  hasFailed: boolean;
  write: (text: string) => Promise<void>;
}

/** Holds edited text until it is written. A draft outlives its editor, so a failure loses none. */
export class DraftStore {
  readonly drafts = createStore<Partial<Record<string, Draft>>>(() => ({}));
  private readonly mutex = new Mutex();
  private readonly timerKeys = new Set<string>();

  /** Later edits do not postpone the save, so continuous typing is saved every `saveDelayMs`. */
  editDraft(key: string, text: string, write: Draft['write']): void {
    this.setDraft(key, { text, write, hasFailed: this.getDraft(key)?.hasFailed ?? false });
    this.scheduleSave(key, saveDelayMs);
  }

  /** Resolves to false if the write fails. The draft is then retried every `retryDelayMs`. */
  saveDraft(key: string): Promise<boolean> {
    return this.mutex.runExclusive(async () => {
      const draft = this.getDraft(key);
      if (!draft) return true;

      try {
        await draft.write(draft.text);
      } catch {
        this.setHasFailed(key, true);
        this.scheduleSave(key, retryDelayMs);
        return false;
      }

      const wasEditedDuringWrite = this.getDraft(key)?.text !== draft.text;
      if (wasEditedDuringWrite) this.setHasFailed(key, false);
      else this.setDraft(key, undefined);
      return true;
    });
  }

  /** Resolves when no write of the draft is in flight. */
  discardDraft(key: string): Promise<void> {
    this.setDraft(key, undefined);
    return this.mutex.waitForUnlock();
  }

  private getDraft(key: string): Draft | undefined {
    return this.drafts.getState()[key];
  }

  private setDraft(key: string, draft: Draft | undefined): void {
    this.drafts.setState({ [key]: draft });
  }

  private setHasFailed(key: string, hasFailed: boolean): void {
    const draft = this.getDraft(key);
    if (draft) this.setDraft(key, { ...draft, hasFailed });
  }

  private scheduleSave(key: string, delayMs: number): void {
    const timerKey = `${key} ${delayMs}`;
    if (this.timerKeys.has(timerKey)) return;

    this.timerKeys.add(timerKey);
    setTimeout(() => {
      this.timerKeys.delete(timerKey);
      void this.saveDraft(key);
    }, delayMs);
  }
}
