export interface RowBounds {
  top: number;
  height: number;
}

interface AnchoredList {
  /** Returns null if `index` is past the last row. */
  getRowBounds: (index: number) => RowBounds | null;
  scrollToOffset: (offset: number) => void;
}

/** Native scroll offsets are rounded to device pixels. */
const offsetTolerance = 1.5;

/** A row with less visible height than this is skipped as the anchor. */
const minVisibleHeight = 20;

function isSameOffset(first: number, second: number): boolean {
  return Math.abs(first - second) < offsetTolerance;
}

/**
 * Tracks the top visible row and keeps it at the top when the layout changes.
 *
 * Android executes a scroll command before it mounts the layout of the same commit, and clamps the
 * offset to the previous content. A restore is therefore repeated until a scroll event confirms it.
 */
export class ScrollAnchor {
  rowIndex: number;
  /** The offset in the latest scroll event. */
  scrollOffset = 0;

  private readonly list: AnchoredList;
  private rowBounds: RowBounds = { top: 0, height: 0 };
  /** Exceeds `scrollOffset` if the row is too near the end of the list to reach the top. */
  private anchorOffset = 0;
  private isRestoring = false;

  constructor(list: AnchoredList, rowIndex: number) {
    this.list = list;
    this.rowIndex = rowIndex;
  }

  handleLayout(): void {
    const bounds = this.list.getRowBounds(this.rowIndex);
    if (!bounds) return;

    // An offset within the row is meaningless after its lines have reflowed.
    const hasReflowed = !isSameOffset(bounds.height, this.rowBounds.height);
    const offset = bounds.top + (hasReflowed ? 0 : this.anchorOffset - this.rowBounds.top);
    this.rowBounds = bounds;
    if (isSameOffset(offset, this.anchorOffset)) return;

    this.anchorOffset = offset;
    this.isRestoring = true;
    this.retryRestore();
  }

  handleScroll(offset: number, maxOffset: number): void {
    this.scrollOffset = offset;
    const isAtAnchor = isSameOffset(offset, Math.min(this.anchorOffset, maxOffset));

    if (this.isRestoring) {
      if (!isSameOffset(offset, this.anchorOffset)) this.retryRestore();
      this.isRestoring = !isAtAnchor;
    } else if (!isAtAnchor) {
      this.moveAnchor(offset);
    }
  }

  retryRestore(): void {
    if (this.isRestoring) this.list.scrollToOffset(this.anchorOffset);
  }

  /** Anchors what the user sees, so that a row which could not reach the top does not move later. */
  handleTouch(): void {
    this.isRestoring = false;
    this.moveAnchor(this.scrollOffset);
  }

  private moveAnchor(offset: number): void {
    this.anchorOffset = offset;
    for (let index = 0; ; index += 1) {
      const bounds = this.list.getRowBounds(index);
      if (!bounds) return;
      this.rowIndex = index;
      this.rowBounds = bounds;
      if (bounds.top + bounds.height - offset >= minVisibleHeight) return;
    }
  }
}
